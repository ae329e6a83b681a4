import {HOUR_MS, createListingEntry} from '@havali/domain';
import type {ReactElement} from 'react';
import {useProvider} from '../../hooks/directory/useProviderPage';
import type {StoredProvider} from '../../hooks/saved/useStoredProviders';
import {useLocale} from '../../hooks/useLocale';
import {ListCard} from '../../components/layout/Card';
import {ErrorBanner} from '../../components/feedback/ErrorBanner';
import {IconTile} from '../../components/art/IconTile';
import {ListRow} from '../../components/layout/ListRow';
import {CardListSkeleton} from '../../components/feedback/Skeleton';
import {TextLink} from '../../components/controls/TextLink';
import {ProviderCard} from '../../components/directory/ProviderCard';

/** A saved or recently called provider: shown from the phone at once, then checked with the server. */
export function StoredProviderCard({
  providerId,
  storedEntry,
  onRemove,
}: StoredProvider): ReactElement {
  const {t} = useLocale();
  const {data: provider, error, refetch} = useProvider(providerId, HOUR_MS);
  if (provider !== undefined && provider?.status !== 'Verified') {
    return (
      <ListCard>
        <ListRow
          leading={<IconTile icon="account-off-outline" hue="brown" />}
          title={storedEntry?.displayName ?? t('directory.provider')}
          subtitle={t('directory.noLongerListed')}
          trailing={<TextLink label={t('common.remove')} onPress={() => onRemove(providerId)} />}
        />
      </ListCard>
    );
  }
  const entry = provider ? createListingEntry(provider) : storedEntry;
  if (entry) {
    return <ProviderCard entry={entry} showsSkills />;
  }
  return error ? (
    <ErrorBanner error={error} onRetry={() => refetch()} />
  ) : (
    <CardListSkeleton count={1} />
  );
}
