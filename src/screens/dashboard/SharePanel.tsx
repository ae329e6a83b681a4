import type {ProviderProfile} from '@havali/domain';
import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {CalloutCard} from '../../components/feedback/CalloutCard';
import {useShareProvider} from '../../hooks/directory/useShareProvider';
import {useLocale} from '../../hooks/useLocale';

export function SharePanel({provider}: {provider: ProviderProfile}): ReactElement {
  const {t} = useLocale();
  const shareProvider = useShareProvider();
  return (
    <CalloutCard
      tone="primary"
      icon="bullhorn"
      hue="green"
      title={t('dashboard.share.title')}
      message={t('dashboard.share.message')}>
      <Button
        icon="share-variant-outline"
        label={t('dashboard.share.action')}
        onPress={() => shareProvider(provider)}
      />
    </CalloutCard>
  );
}
