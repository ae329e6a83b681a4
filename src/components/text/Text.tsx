import {formatBidirectionalText} from '@havali/domain';
import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';
import {
  FONTS,
  TYPOGRAPHY,
  useMaxFontScale,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: keyof typeof TEXT_ALIGNMENTS;
}

// Under an RTL layout, React Native swaps "left" and "right" for Text (but not for TextInput).
const TEXT_ALIGNMENTS = {start: 'left', center: 'center', end: 'right'} as const;

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align = 'start',
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={useMaxFontScale(variant)}
      {...props}
      style={[
        TYPOGRAPHY[variant],
        {color: colors[color], textAlign: TEXT_ALIGNMENTS[align], flexShrink: 1},
        weight && {fontFamily: FONTS[weight]},
        style,
      ]}>
      {typeof children === 'string' ? formatBidirectionalText(children) : children}
    </NativeText>
  );
}
