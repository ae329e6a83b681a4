import type {ReactElement} from 'react';
import {RADIUS, SIZE, SPACE, createThemedStyles} from '../../theme';
import {Icon, type IconName} from '../art/Icon';
import {Text} from '../text/Text';
import {Touchable, type TouchableProps} from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  /** For an applied filter, which must not compete with the screen's main action. */
  isTinted?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  role = 'button',
  isSelected = false,
  isTinted = false,
  icon,
  trailingIcon,
  style,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const restingColor = isTinted ? 'primary' : 'text';
  const color = isSelected ? 'onPrimary' : restingColor;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      {...props}
      style={[styles.chip, isTinted && styles.tinted, isSelected && styles.selected, style]}>
      {icon && <Icon name={icon} size={18} color={isSelected ? 'onPrimary' : 'primary'} />}
      <Text variant="label" weight="bold" color={color} align="center">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: SIZE.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md + 2,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tinted: {borderColor: colors.primaryTint, backgroundColor: colors.primaryTint},
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
