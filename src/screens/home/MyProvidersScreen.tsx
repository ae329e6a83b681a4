import type {ReactElement} from 'react';
import {FailedWrites} from '../../components/feedback/FailedWrites';
import {CardList} from '../../components/layout/CardList';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Header} from '../../components/layout/Header';
import {Screen} from '../../components/layout/Screen';
import {SegmentedControl} from '../../components/controls/SegmentedControl';
import {useProviderRevalidation} from '../../hooks/directory/useProviderEntry';
import {useProviderRemoval, useStoredProviderIds} from '../../hooks/saved/useStoredProviders';
import {useLocale} from '../../hooks/useLocale';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import type {HomeScreenProps, StoredListName} from '../../navigation/routes';
import {StoredProviderCard} from './StoredProviderCard';

const LIST_NAMES: StoredListName[] = ['saved', 'recent'];
const EMPTY_STATE_ICONS = {
  saved: {icon: 'heart', hue: 'red'},
  recent: {icon: 'phone-log', hue: 'green'},
} as const;

export function MyProvidersScreen({
  navigation,
  route,
}: HomeScreenProps<'MyProviders'>): ReactElement {
  const {t} = useLocale();
  const {listName} = route.params;
  const providerIds = useStoredProviderIds(listName);
  const removal = useProviderRemoval();
  const revalidation = useProviderRevalidation(providerIds);
  const pullToRefresh = usePullToRefresh(revalidation.refetch);
  return (
    <Screen
      header={
        <Header title={t('myProviders.title')}>
          <SegmentedControl
            options={LIST_NAMES.map(value => ({value, label: t(`myProviders.${value}.title`)}))}
            selectedValue={listName}
            onSelect={value => navigation.setParams({listName: value})}
          />
        </Header>
      }>
      <CardList
        key={listName}
        {...pullToRefresh}
        data={providerIds}
        keyExtractor={providerId => providerId}
        renderItem={({item}) => (
          <StoredProviderCard
            providerId={item}
            revalidation={revalidation}
            listName={listName}
            removal={removal}
          />
        )}
        header={
          <>
            <FailedWrites kind="contactEvent" />
            <FailedWrites kind="savedProvider" />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            {...EMPTY_STATE_ICONS[listName]}
            title={t(`myProviders.${listName}.emptyTitle`)}
            message={t(`myProviders.${listName}.emptyMessage`)}
            action={{
              label: t('directory.findProvider'),
              icon: 'magnify',
              onPress: () => navigation.navigate('Search'),
            }}
          />
        }
      />
    </Screen>
  );
}
