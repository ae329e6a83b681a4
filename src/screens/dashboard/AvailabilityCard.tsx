import type {ProviderProfile} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Badge} from '../../components/feedback/Badge';
import {ListCard} from '../../components/layout/Card';
import {Row} from '../../components/layout/Layout';
import {AwaySwitch} from '../../components/provider/AwaySwitch';
import {Text} from '../../components/text/Text';
import {useAvailabilityText} from '../../hooks/directory/useAvailabilityText';
import {useCallable} from '../../hooks/useCallable';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useLocale} from '../../hooks/useLocale';
import {useToast} from '../../hooks/useToast';
import {SPACE} from '../../theme';

const BADGE_TONES = {open: 'primary', closed: 'neutral', away: 'warning'} as const;

export function AvailabilityCard({provider}: {provider: ProviderProfile}): ReactElement {
  const {t} = useLocale();
  const {showError} = useToast();
  const isOnline = useIsOnline();
  const availability = useAvailabilityText(provider);
  const update = useCallable('setProviderAway', {onError: showError});
  return (
    <ListCard>
      <Row wrap gap="sm" style={styles.header}>
        <Text role="heading" weight="bold">
          {t('dashboard.availability.title')}
        </Text>
        <Badge
          tone={availability ? BADGE_TONES[availability.kind] : 'neutral'}
          label={availability?.text ?? t('dashboard.availability.noHours')}
        />
      </Row>
      <AwaySwitch
        isOn={update.isPending ? update.variables.isAway : provider.isAway}
        disabled={!isOnline || update.isPending}
        onChange={isAway => update.mutate({isAway})}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: {justifyContent: 'space-between', paddingVertical: SPACE.md},
});
