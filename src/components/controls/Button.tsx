import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {RADIUS, SIZE, SPACE, useHasRoomForIcon, useTheme, type ColorName} from '../../theme';
import {Icon, type IconName} from '../art/Icon';
import {Text} from '../text/Text';
import {Touchable, type TouchableProps} from './Touchable';

const VARIANTS = {
  primary: {foreground: 'onPrimary', background: 'primary', border: 'primary'},
  secondary: {foreground: 'primary', background: 'primaryTint', border: 'primaryTint'},
  outline: {foreground: 'text', background: 'surface', border: 'border'},
  danger: {foreground: 'danger', background: 'dangerTint', border: 'dangerTint'},
  emergency: {foreground: 'surface', background: 'danger', border: 'danger'},
  lead: {foreground: 'leadAction', background: 'onLead', border: 'onLead'},
  leadSecondary: {foreground: 'onLead', background: 'leadControl', border: 'transparent'},
} satisfies Record<string, Record<string, ColorName>>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isCompact?: boolean;
  isLoading?: boolean;
  /** Sets `flex: 1`, so that the buttons of a row have equal widths. */
  fill?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  fill,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const isIconShown = useHasRoomForIcon() && !isLoading;
  const {foreground, background, border} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      {...props}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        {backgroundColor: colors[background], borderColor: colors[border]},
        isCompact && styles.compact,
        fill && styles.fill,
        style,
      ]}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {isIconShown && icon && <Icon name={icon} size={20} color={foreground} />}
      <Text weight="bold" color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  compact: {minHeight: SIZE.touchTarget},
  fill: {flex: 1, alignSelf: 'stretch'},
});
