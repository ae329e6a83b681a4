import {createContext, useContext} from 'react';
import {useWindowDimensions} from 'react-native';
import type {TextVariant} from './tokens';

// Large variants grow less than body text, as under Android's non-linear font scaling.
const MAX_FONT_SCALES: Record<TextVariant, number> = {
  display: 1.3,
  title: 1.5,
  heading: 1.75,
  body: 2,
  label: 2,
  caption: 2,
};

/** The limit in a header, a footer or any other area that does not scroll. */
export const MAX_PINNED_FONT_SCALE = 1.4;

// Below this ratio of window width to font scale, a row holds about one long word.
const MIN_SCALED_WINDOW_WIDTH = 190;

/** Limits the font scale of the texts and icons in its subtree. */
export const FontScaleLimitContext = createContext(MAX_FONT_SCALES.body);

/** Returns the `maxFontSizeMultiplier` of `variant`. */
export function useMaxFontScale(variant: TextVariant): number {
  return Math.min(MAX_FONT_SCALES[variant], useContext(FontScaleLimitContext));
}

/** Returns the scale at which body text renders. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, useMaxFontScale('body'));
}

/** Returns false where large text needs the width of a row's decorative icon. */
export function useHasRoomForIcon(): boolean {
  return useWindowDimensions().width / useFontScale() >= MIN_SCALED_WINDOW_WIDTH;
}
