import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {RADIUS, SPACE, TONES, useTheme, type Tone} from '../../theme';
import {Icon, type IconName} from '../art/Icon';
import {Row} from '../layout/Layout';
import {Text} from '../text/Text';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({label, tone, icon}: BadgeProps): ReactElement {
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, {backgroundColor: colors[background]}]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="caption" weight="bold" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {paddingHorizontal: SPACE.sm + 2, paddingVertical: 2, borderRadius: RADIUS.full},
});
