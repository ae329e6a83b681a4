import type {ReactElement} from 'react';
import {View} from 'react-native';
import {IconButton} from '../../components/controls/IconButton';
import {ProviderListSkeleton} from '../../components/directory/ProviderListSkeleton';
import {ListCard} from '../../components/layout/Card';
import {ListRow} from '../../components/layout/ListRow';
import type {Revalidation} from '../../hooks/directory/useProviderEntry';
import type {ProviderRemoval} from '../../hooks/saved/useStoredProviders';
import {useLocale} from '../../hooks/useLocale';
import type {StoredListName} from '../../navigation/routes';
import {useProviderRecord} from '../../store/providerRecordStore';
import {StoredProviderActions} from './StoredProviderActions';
import {StoredProviderCard} from './StoredProviderCard';
import {UnlistedProviderCard} from './UnlistedProviderCard';

interface StoredProviderItemProps {
  providerId: string;
  listName: StoredListName;
  revalidation: Revalidation;
  removal: ProviderRemoval;
  /** Adds Register follow-up and Remove to the card of a listed provider. */
  hasActions?: boolean;
}

/** For a provider that was saved on another phone, and has no record on this one. */
function MissingRecordRow({revalidation}: {revalidation: Revalidation}): ReactElement {
  const {t} = useLocale();
  if (!revalidation.error) {
    return <ProviderListSkeleton count={1} />;
  }
  return (
    <ListCard>
      <ListRow
        icon="cloud-off-outline"
        title={t('directory.provider')}
        subtitle={t('myProviders.notDownloaded')}
        trailing={
          <IconButton
            icon="refresh"
            label={t('common.retry')}
            onPress={() => revalidation.refetch()}
          />
        }
      />
    </ListCard>
  );
}

/** A saved or recently called provider, rendered from its record. */
export function StoredProviderItem({
  providerId,
  listName,
  revalidation,
  removal: {removeProvider, isListShifting},
  hasActions,
}: StoredProviderItemProps): ReactElement {
  const record = useProviderRecord(providerId);
  if (!record) {
    return <MissingRecordRow revalidation={revalidation} />;
  }

  function removeItem(): void {
    removeProvider({listName, providerId});
  }

  const {entry, skillId} = record;
  if (!entry) {
    return (
      <UnlistedProviderCard skillId={skillId} isDisabled={isListShifting} onRemove={removeItem} />
    );
  }
  // The key closes the dialog when the list recycles this item for another provider.
  const actions = hasActions && (
    <StoredProviderActions
      key={providerId}
      entry={entry}
      listName={listName}
      onRemove={removeItem}
    />
  );
  return (
    <View collapsable={false} style={{pointerEvents: isListShifting ? 'none' : 'auto'}}>
      <StoredProviderCard entry={entry} actions={actions} />
    </View>
  );
}
