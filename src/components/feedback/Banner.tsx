import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {
  RADIUS,
  SIZE,
  SPACE,
  TONES,
  useFontScale,
  useHasRoomForIcon,
  useTheme,
  type ColorName,
  type Tone,
} from '../../theme';
import {Icon, type IconName} from '../art/Icon';
import {Row} from '../layout/Layout';
import {Text} from '../text/Text';
import type {LabelledAction} from '../controls/TextLink';
import {Touchable} from '../controls/Touchable';

export interface BannerProps {
  tone: Tone;
  icon: IconName;
  message: string;
  action?: LabelledAction;
  style?: StyleProp<ViewStyle>;
}

// With less width for the icon and the message, the action wraps to its own line.
const MIN_MESSAGE_WIDTH = 165;

/** The outline separates the label from the message, which has the same colour. */
function BannerAction({
  label,
  icon,
  color,
  onPress,
}: LabelledAction & {color: ColorName}): ReactElement {
  const {colors} = useTheme();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.action}>
      <Row gap="xs" style={[styles.outline, {borderColor: colors[color]}]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text variant="label" weight="bold" color={color} align="center">
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

export function Banner({tone, icon, message, action, style}: BannerProps): ReactElement {
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];
  const flexBasis = MIN_MESSAGE_WIDTH * useFontScale();
  const hasRoomForIcon = useHasRoomForIcon();
  return (
    <Row wrap style={[styles.banner, {backgroundColor: colors[background]}, style]}>
      <Row gap="sm" style={[styles.message, {flexBasis}]}>
        {hasRoomForIcon && <Icon name={icon} size={20} color={foreground} />}
        <Text variant="label" color={foreground}>
          {message}
        </Text>
      </Row>
      {action && <BannerAction {...action} color={foreground} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    columnGap: SPACE.sm,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
  },
  message: {flexGrow: 1, flexShrink: 1, paddingVertical: SPACE.sm},
  action: {
    justifyContent: 'center',
    marginStart: 'auto',
    maxWidth: '100%',
    minHeight: SIZE.touchTarget,
    paddingVertical: SPACE.sm,
  },
  outline: {
    paddingHorizontal: SPACE.md,
    paddingVertical: 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
