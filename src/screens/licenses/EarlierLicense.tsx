import type {License} from '@havali/domain';
import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {CalloutCard} from '../../components/feedback/CalloutCard';
import {useLocale} from '../../hooks/useLocale';

interface EarlierLicenseProps {
  license: License;
  onAddAnother: () => void;
}

/** Replaces the form when its last submission was stored although no response arrived. */
export function EarlierLicense({license, onAddAnother}: EarlierLicenseProps): ReactElement {
  const {t} = useLocale();
  const {title, status} = license;
  const calloutProps =
    status === 'Rejected'
      ? ({
          tone: 'danger',
          hue: 'red',
          title: t('dashboard.rejectedLicense.message', {title}),
          message: t('licenseManager.rejectedHint'),
        } as const)
      : ({
          tone: 'primary',
          hue: 'green',
          title: t('licenseManager.sent'),
          message: t('licenseManager.earlierMessage', {title}),
        } as const);
  return (
    <CalloutCard {...calloutProps} icon="certificate">
      <Button variant="outline" label={t('licenseManager.addAnother')} onPress={onAddAnother} />
    </CalloutCard>
  );
}
