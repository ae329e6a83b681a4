import {FOLLOW_UP_TABS, groupFollowUpsByTab, type FollowUpTab} from '@havali/domain';
import {useState, type ReactElement} from 'react';
import {GuestState} from '../../components/followUps/GuestState';
import {CardList} from '../../components/layout/CardList';
import {FollowUpDialogs} from '../../components/followUps/FollowUpDialogs';
import {Header} from '../../components/layout/Header';
import {NotificationPermissionBanner} from '../../components/notifications/NotificationPermissionBanner';
import {QueryBoundary} from '../../components/feedback/QueryBoundary';
import {Screen, ScrollScreen} from '../../components/layout/Screen';
import {SegmentedControl} from '../../components/controls/SegmentedControl';
import {CardListSkeleton} from '../../components/feedback/Skeleton';
import {StaleDataBanner} from '../../components/feedback/StaleDataBanner';
import {useFollowUpController} from '../../hooks/followUps/useFollowUpController';
import {useFollowUpPages} from '../../hooks/followUps/useFollowUps';
import {useOtherPartyRevalidation} from '../../hooks/followUps/useOtherParty';
import {useLocale} from '../../hooks/useLocale';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useNow} from '../../store/clockStore';
import {useUserId} from '../../store/sessionStore';
import {EmptyFollowUpList} from './EmptyFollowUpList';
import {FollowUpListItem} from './FollowUpListItem';

function SignedInList(): ReactElement {
  const {t} = useLocale();
  const controller = useFollowUpController();
  const [selectedTab, setSelectedTab] = useState<FollowUpTab>('upcoming');
  const pages = {
    upcoming: useFollowUpPages('customer', 'upcoming'),
    past: useFollowUpPages('customer', 'past'),
  };
  const itemsByTab = groupFollowUpsByTab(
    [...pages.upcoming.loadedItems, ...pages.past.loadedItems],
    useNow(),
  );
  const items = itemsByTab[selectedTab];
  useOtherPartyRevalidation(items);
  const {query, loadNextPage} = pages[selectedTab];
  const pullToRefresh = usePullToRefresh(query.refetch);

  function describeTab(tab: FollowUpTab): string {
    const label = t(`followUps.tabs.${tab}`);
    const itemCount = itemsByTab[tab].length;
    const key = pages[tab].hasNextPage ? 'followUps.tabWithMinimumCount' : 'followUps.tabWithCount';
    return itemCount > 0 ? t(key, {label, itemCount}) : label;
  }

  return (
    <Screen
      header={
        <Header backButton="none" title={t('followUps.titles.customer')}>
          <SegmentedControl
            options={FOLLOW_UP_TABS.map(tab => ({value: tab, label: describeTab(tab)}))}
            selectedValue={selectedTab}
            onSelect={setSelectedTab}
          />
        </Header>
      }>
      <CardList
        key={selectedTab}
        {...pullToRefresh}
        testID="follow-up-list"
        data={items}
        keyExtractor={followUp => followUp.id}
        renderItem={({item, index}) => (
          <FollowUpListItem
            followUp={item}
            controller={controller}
            isNext={selectedTab === 'upcoming' && index === 0}
          />
        )}
        onEndReached={loadNextPage}
        header={
          <>
            <StaleDataBanner query={query} />
            {selectedTab === 'upcoming' && items.length > 0 && <NotificationPermissionBanner />}
          </>
        }
        ListFooterComponent={
          <QueryBoundary query={query} skeleton={<CardListSkeleton count={3} />}>
            {() => items.length === 0 && <EmptyFollowUpList tab={selectedTab} />}
          </QueryBoundary>
        }
      />
      <FollowUpDialogs controller={controller} />
    </Screen>
  );
}

export function MyFollowUpsScreen(): ReactElement {
  const {t} = useLocale();
  const userId = useUserId();
  return userId === null ? (
    <ScrollScreen header={<Header backButton="none" title={t('followUps.titles.customer')} />}>
      <GuestState />
    </ScrollScreen>
  ) : (
    <SignedInList key={userId} />
  );
}
