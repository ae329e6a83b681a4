import type {ReactElement} from 'react';
import {Banner} from '../../../components/feedback/Banner';
import {useLocale} from '../../../hooks/useLocale';

export function ContactVisibilityBanner(): ReactElement {
  const {t} = useLocale();
  return <Banner tone="warning" icon="eye-outline" message={t('providerForm.contactVisibility')} />;
}
