import type {ListingEntry} from '@havali/domain';
import {useState, type ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {Banner} from '../../components/feedback/Banner';
import {EmptyState} from '../../components/feedback/EmptyState';
import {SkyHeader} from '../../components/layout/Header';
import {ScrollScreen} from '../../components/layout/Screen';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {useProviderRevalidation} from '../../hooks/directory/useProviderEntry';
import {useStoredProviderIds} from '../../hooks/saved/useStoredProviders';
import {useLocale} from '../../hooks/useLocale';
import {useOpenUrl} from '../../hooks/useSystem';
import {useProviderRecordStore} from '../../store/providerRecordStore';
import {StoredContactCard} from './StoredContactCard';

/** The saved and recently called providers that are still listed. */
function useStoredEntries(): ListingEntry[] {
  const savedIds = useStoredProviderIds('saved');
  const recentIds = useStoredProviderIds('recent');
  const records = useProviderRecordStore(state => state.recordsByProviderId);
  const providerIds = [...new Set([...savedIds, ...recentIds])];
  useProviderRevalidation(providerIds);
  return providerIds.flatMap(providerId => records[providerId]?.entry ?? []);
}

/** Replaces every other screen while this build is below the minimum. It erases nothing. */
export function UpdateRequiredScreen({updateUrl}: {updateUrl: string}): ReactElement {
  const {t} = useLocale();
  const openUrl = useOpenUrl();
  const entries = useStoredEntries();
  const [hasOpenFailed, setHasOpenFailed] = useState(false);

  function openUpdatePage(): void {
    setHasOpenFailed(false);
    openUrl(updateUrl).catch(() => setHasOpenFailed(true));
  }

  return (
    <ScrollScreen
      header={<SkyHeader />}
      footer={
        <>
          {hasOpenFailed && (
            <Banner tone="warning" icon="alert-outline" message={t('appUpdate.openFailed')} />
          )}
          <Button label={t('appUpdate.action')} icon="download" onPress={openUpdatePage} />
        </>
      }>
      <EmptyState
        icon="cellphone-arrow-down"
        title={t('appUpdate.title')}
        message={t('appUpdate.message')}
        action="inFooter"
      />
      {entries.length > 0 && <SectionHeader title={t('appUpdate.contactsTitle')} />}
      {entries.map(entry => (
        <StoredContactCard key={entry.id} entry={entry} />
      ))}
    </ScrollScreen>
  );
}
