import {EMERGENCY_NUMBERS, type SafetyTopic} from '@havali/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '../../components/art/Icon';
import {Button} from '../../components/controls/Button';
import {Row} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {useDialNumber} from '../../hooks/contacts/useDialNumber';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useLocale} from '../../hooks/useLocale';
import {RADIUS, SPACE, createThemedStyles} from '../../theme';

export function SafetyCard({topic}: {topic: SafetyTopic}): ReactElement {
  const {t} = useLocale();
  const styles = useStyles();
  const dialNumber = useDialNumber();
  const phone = EMERGENCY_NUMBERS[topic];
  const advice = t(`safety.${topic}.advice`);
  useAnnouncement(advice);
  return (
    <View style={styles.card}>
      <Row gap="sm">
        <Icon name="alert" color="danger" />
        <Text role="heading" variant="heading" color="danger">
          {t('safety.title')}
        </Text>
      </Row>
      <Text>{advice}</Text>
      <Button
        variant="emergency"
        icon="phone"
        label={t(`safety.${topic}.call`, {phone: Number(phone)})}
        onPress={() => dialNumber(phone)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    gap: SPACE.sm,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.dangerTint,
  },
}));
