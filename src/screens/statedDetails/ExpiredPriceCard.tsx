import {isPriceExpired, type ProviderProfile} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {CalloutCard} from '../../components/feedback/CalloutCard';
import {useCatalogNames} from '../../hooks/directory/useCatalogNames';
import {useLocale} from '../../hooks/useLocale';
import {useNow} from '../../store/clockStore';

export function ExpiredPriceCard({provider}: {provider: ProviderProfile}): ReactElement | null {
  const {t} = useLocale();
  const navigation = useNavigation();
  const {getSkillNames} = useCatalogNames();
  const now = useNow();
  const skillIds = provider.prices
    .filter(price => isPriceExpired(price, now))
    .map(({skillId}) => skillId);
  if (skillIds.length === 0) {
    return null;
  }
  return (
    <CalloutCard
      tone="warning"
      icon="tag"
      hue="amber"
      title={t('statedDetails.reminder.title')}
      message={t('statedDetails.reminder.message', {skills: getSkillNames(skillIds)})}>
      <Button
        variant="outline"
        label={t('statedDetails.reminder.action')}
        onPress={() => navigation.navigate('StatedDetails')}
      />
    </CalloutCard>
  );
}
