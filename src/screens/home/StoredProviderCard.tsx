import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useCatalogNames} from '../../hooks/directory/useCatalogNames';
import type {Revalidation} from '../../hooks/directory/useProviderEntry';
import type {ProviderRemoval} from '../../hooks/saved/useStoredProviders';
import {useLocale} from '../../hooks/useLocale';
import {ListCard} from '../../components/layout/Card';
import {ErrorBanner} from '../../components/feedback/ErrorBanner';
import {ListRow} from '../../components/layout/ListRow';
import {CardListSkeleton} from '../../components/feedback/Skeleton';
import {IconButton} from '../../components/controls/IconButton';
import {ProviderCard} from '../../components/directory/ProviderCard';
import type {StoredListName} from '../../navigation/routes';
import {useProviderRecord} from '../../store/providerRecordStore';

interface StoredProviderCardProps {
  providerId: string;
  revalidation: Revalidation;
  listName: StoredListName;
  removal: ProviderRemoval;
}

/** A saved or recently called provider, drawn from its record. */
export function StoredProviderCard({
  providerId,
  revalidation,
  listName,
  removal: {removeProvider, isListShifting},
}: StoredProviderCardProps): ReactElement {
  const {t} = useLocale();
  const {getSkillNames} = useCatalogNames();
  const record = useProviderRecord(providerId);
  // A provider that was saved on another phone has no record until the first answer.
  if (!record) {
    return revalidation.error ? (
      <ErrorBanner error={revalidation.error} onRetry={() => revalidation.refetch()} />
    ) : (
      <CardListSkeleton count={1} />
    );
  }
  if (record.entry) {
    return (
      <View style={{pointerEvents: isListShifting ? 'none' : 'auto'}}>
        <ProviderCard entry={record.entry} showsSkills />
      </View>
    );
  }
  return (
    <ListCard>
      <ListRow
        icon="account-off-outline"
        title={
          record.skillId
            ? t('directory.providerWithSkill', {skill: getSkillNames([record.skillId])})
            : t('directory.provider')
        }
        subtitle={t('directory.noLongerListed')}
        trailing={
          <IconButton
            icon="close"
            label={t('common.remove')}
            disabled={isListShifting}
            onPress={() => removeProvider({listName, providerId})}
          />
        }
      />
    </ListCard>
  );
}
