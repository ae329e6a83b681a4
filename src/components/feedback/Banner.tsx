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
  type Tone,
} from '../../theme';
import {Icon, type IconName} from '../art/Icon';
import {Row} from '../layout/Layout';
import {Text} from '../text/Text';
import {TextLink, type LabelledAction} from '../controls/TextLink';

export interface BannerProps {
  tone: Tone;
  icon: IconName;
  message: string;
  action?: LabelledAction;
  style?: StyleProp<ViewStyle>;
}

// With less width for the message, the action wraps to its own line.
const MIN_MESSAGE_WIDTH = 110;

export function Banner({tone, icon, message, action, style}: BannerProps): ReactElement {
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];
  const flexBasis = MIN_MESSAGE_WIDTH * useFontScale();
  const hasRoomForIcon = useHasRoomForIcon();
  return (
    <Row gap="sm" style={[styles.banner, {backgroundColor: colors[background]}, style]}>
      {hasRoomForIcon && <Icon name={icon} size={20} color={foreground} />}
      <Row fill wrap style={styles.content}>
        <Text variant="label" color={foreground} style={[styles.message, {flexBasis}]}>
          {message}
        </Text>
        {action && <TextLink {...action} color={foreground} />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {minHeight: SIZE.touchTarget, paddingHorizontal: SPACE.md, borderRadius: RADIUS.control},
  message: {flexGrow: 1, paddingVertical: SPACE.sm},
  content: {columnGap: SPACE.sm},
});
