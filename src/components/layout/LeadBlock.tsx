import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {LEAD_GRADIENTS, RADIUS, SPACE, THEMES, ThemeContext, type LeadTone} from '../../theme';
import {GradientFill} from '../art/GradientFill';

interface LeadBlockProps extends ViewProps {
  tone: LeadTone;
}

/**
 * The one block of a screen that is filled with a gradient. Its text and icons take the colour
 * `onLead`, and its buttons the variants `lead` and `leadSecondary`.
 */
export function LeadBlock({tone, style, children, ...props}: LeadBlockProps): ReactElement {
  const [backgroundColor] = LEAD_GRADIENTS[tone];
  return (
    <View {...props} style={[styles.block, {backgroundColor}, style]}>
      <GradientFill isDiagonal colors={LEAD_GRADIENTS[tone]} />
      {children}
    </View>
  );
}

/** A navy lead block for ordinary components, which it renders in the dark theme. */
export function DarkLeadBlock({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  return (
    <LeadBlock tone="navy" style={[styles.outline, style]}>
      <ThemeContext value={THEMES.dark}>{children}</ThemeContext>
    </LeadBlock>
  );
}

const styles = StyleSheet.create({
  block: {gap: SPACE.md, padding: SPACE.lg, borderRadius: RADIUS.card, overflow: 'hidden'},
  // The border separates the block from the dark theme's sky, which has the same colours.
  outline: {borderWidth: 1, borderColor: THEMES.dark.colors.border},
});
