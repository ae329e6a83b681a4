import type {ReactElement} from 'react';
import {RADIUS, SIZE, createThemedStyles, type ColorName} from '../../theme';
import {Icon, type IconName} from '../art/Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
}

const ICON_COLORS = {
  plain: 'text',
  surface: 'text',
  tinted: 'primary',
  filled: 'onPrimary',
  lead: 'onLead',
} as const;

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = ICON_COLORS[variant],
  style,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...props} style={[styles.plain, styles[variant], style]}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  plain: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  surface: {backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.cardBorder},
  lead: {backgroundColor: colors.leadControl},
  tinted: {backgroundColor: colors.primaryTint},
  filled: {width: SIZE.control, height: SIZE.control, backgroundColor: colors.primary},
}));
