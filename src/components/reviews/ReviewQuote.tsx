import type {Review} from '@havali/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {
  FontScaleLimitContext,
  MAX_PINNED_FONT_SCALE,
  RADIUS,
  SPACE,
  createThemedStyles,
} from '../../theme';
import {CollapsibleText} from '../text/CollapsibleText';
import {Stars} from './Stars';

/** The review that a form is about. Its height is limited, so that the form stays in view. */
export function ReviewQuote({review}: {review: Review}): ReactElement {
  return (
    <FontScaleLimitContext value={MAX_PINNED_FONT_SCALE}>
      <View style={useStyles().quote}>
        <Stars rating={review.rating} />
        {review.text !== '' && (
          <CollapsibleText collapsedLineCount={2}>{review.text}</CollapsibleText>
        )}
      </View>
    </FontScaleLimitContext>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  quote: {
    gap: SPACE.xs,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
