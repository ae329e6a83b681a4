import type {ReactElement} from 'react';
import {Banner} from '../../components/feedback/Banner';
import {FailedWrites} from '../../components/feedback/FailedWrites';
import {CardList} from '../../components/layout/CardList';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Header} from '../../components/layout/Header';
import {Screen} from '../../components/layout/Screen';
import {SegmentedControl} from '../../components/controls/SegmentedControl';
import {useProviderRevalidation, type Revalidation} from '../../hooks/directory/useProviderEntry';
import {useProviderRemoval, useStoredProviderIds} from '../../hooks/saved/useStoredProviders';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useLocale} from '../../hooks/useLocale';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import type {HomeScreenProps, StoredListName} from '../../navigation/routes';
import {StoredProviderItem} from './StoredProviderItem';

const LIST_NAMES: StoredListName[] = ['saved', 'recent'];
const EMPTY_STATE_ICONS = {
  saved: {icon: 'heart', hue: 'red'},
  recent: {icon: 'phone-log', hue: 'green'},
} as const;

function OutdatedBanner({revalidation}: {revalidation: Revalidation}): ReactElement | null {
  const {t} = useLocale();
  if (!useIsOnline()) {
    return <Banner tone="warning" icon="wifi-off" message={t('myProviders.offline')} />;
  }
  return (
    revalidation.error && (
      <Banner
        tone="warning"
        icon="cloud-alert-outline"
        message={t('myProviders.refreshFailed')}
        action={{label: t('common.retry'), onPress: () => revalidation.refetch()}}
      />
    )
  );
}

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
          <StoredProviderItem
            hasActions
            providerId={item}
            revalidation={revalidation}
            listName={listName}
            removal={removal}
          />
        )}
        header={
          <>
            {providerIds.length > 0 && <OutdatedBanner revalidation={revalidation} />}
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
