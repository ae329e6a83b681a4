import type {ProviderProfile} from '@havali/domain';
import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {CalloutCard} from '../../components/feedback/CalloutCard';
import {LeadCallout} from '../../components/feedback/LeadCallout';
import {useShareProvider} from '../../hooks/directory/useShareProvider';
import {useLocale} from '../../hooks/useLocale';

interface SharePanelProps {
  provider: ProviderProfile;
  /** Renders the panel as the screen's lead block. */
  isLead?: boolean;
}

export function SharePanel({provider, isLead}: SharePanelProps): ReactElement {
  const {t} = useLocale();
  const shareProvider = useShareProvider();
  const calloutProps = {
    tone: 'primary',
    icon: 'bullhorn',
    title: t('dashboard.share.title'),
    message: t('dashboard.share.message'),
    children: (
      <Button
        variant={isLead ? 'lead' : 'primary'}
        icon="share-variant-outline"
        label={t('dashboard.share.action')}
        onPress={() => shareProvider(provider)}
      />
    ),
  } as const;
  return isLead ? <LeadCallout {...calloutProps} /> : <CalloutCard {...calloutProps} hue="green" />;
}
