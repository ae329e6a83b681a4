import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SIZE, SPACE, type ColorName, type TextVariant} from '../../theme';
import {Icon, type IconName} from '../art/Icon';
import {Text} from '../text/Text';
import {Touchable, type TouchableProps} from './Touchable';

export interface LabelledAction {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface TextLinkProps extends LabelledAction, Omit<TouchableProps, 'children' | 'onPress'> {
  variant?: TextVariant;
  color?: ColorName;
}

export function TextLink({
  label,
  icon,
  variant = 'label',
  color = 'info',
  style,
  ...props
}: TextLinkProps): ReactElement {
  return (
    <Touchable aria-label={label} {...props} style={[styles.link, style]}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant={variant} weight="bold" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
  },
});
