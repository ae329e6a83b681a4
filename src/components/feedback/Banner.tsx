import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {RADIUS, SIZE, SPACE, TONES, useTheme, type Tone} from '../../theme';
import {Icon, type IconName} from '../art/Icon';
import {Row} from '../layout/Layout';
import {Text} from '../text/Text';
import {TextLink, type LabelledAction} from '../controls/TextLink';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  message: string;
  action?: LabelledAction;
  style?: StyleProp<ViewStyle>;
}

export function Banner({tone, icon, message, action, style}: BannerProps): ReactElement {
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];
  return (
    <Row gap="sm" style={[styles.banner, {backgroundColor: colors[background]}, style]}>
      <Icon name={icon} size={20} color={foreground} />
      <Text variant="label" color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && <TextLink {...action} color={foreground} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {minHeight: SIZE.touchTarget, paddingHorizontal: SPACE.md, borderRadius: RADIUS.control},
  message: {flex: 1, paddingVertical: SPACE.sm},
  action: {maxWidth: '35%'},
});
