import {
  getTehranDayStart,
  isAgendaEntry,
  type AgendaItem,
  type EpochMs,
  type FollowUpTab,
} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {Button} from '../../components/controls/Button';
import {IconButton} from '../../components/controls/IconButton';
import {EmptyState} from '../../components/feedback/EmptyState';
import {QueryBoundary} from '../../components/feedback/QueryBoundary';
import {CardListSkeleton} from '../../components/feedback/Skeleton';
import {StaleDataBanner} from '../../components/feedback/StaleDataBanner';
import {FollowUpDialogs} from '../../components/followUps/FollowUpDialogs';
import {CardList} from '../../components/layout/CardList';
import {Header} from '../../components/layout/Header';
import {Screen} from '../../components/layout/Screen';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {NotificationPermissionBanner} from '../../components/notifications/NotificationPermissionBanner';
import {Text} from '../../components/text/Text';
import {useAgendaPages} from '../../hooks/followUps/useAgenda';
import {useFollowUpController} from '../../hooks/followUps/useFollowUpController';
import {useLocale} from '../../hooks/useLocale';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {describeAgendaDay, isPhoneInOtherZone} from '../../i18n/describeSchedule';
import {describeDay} from '../../i18n/describeTime';
import {useNow} from '../../store/clockStore';
import {MAX_PINNED_FONT_SCALE} from '../../theme';
import {EntryRow, FollowUpRow} from './AgendaRow';
import {WeekStrip} from './WeekStrip';

/** A timestamp of 0:00 in Tehran time renders as the heading of the items that follow it. */
type ListRowData = EpochMs | AgendaItem;

// In points at a font scale of 1. On a narrower screen, a heading omits the weekday.
const MIN_WIDTH_FOR_FULL_HEADING = 240;

function insertDayHeadings(items: AgendaItem[]): ListRowData[] {
  const days = items.map(({scheduledAt}) => getTehranDayStart(scheduledAt));
  return items.flatMap((item, index) =>
    days[index] === days[index - 1] ? [item] : [days[index], item],
  );
}

function AddEntryButton({onPress}: {onPress: () => void}): ReactElement {
  const {t} = useLocale();
  const props = {icon: 'plus', label: t('agendaEntry.create.title'), onPress} as const;
  return useWindowDimensions().fontScale > MAX_PINNED_FONT_SCALE ? (
    <IconButton {...props} variant="tinted" />
  ) : (
    <Button {...props} isCompact variant="secondary" />
  );
}

export function AgendaScreen(): ReactElement {
  const {t, language} = useLocale();
  const navigation = useNavigation();
  const now = useNow();
  const controller = useFollowUpController();
  const [tab, setTab] = useState<FollowUpTab>('upcoming');
  const [chosenDay, setChosenDay] = useState<EpochMs>(0);
  const {items, sources} = useAgendaPages(tab);
  const pullToRefresh = usePullToRefresh(() =>
    Promise.all(sources.map(source => source.query.refetch())),
  );

  const {width, fontScale} = useWindowDimensions();
  const describeHeading =
    width / fontScale >= MIN_WIDTH_FOR_FULL_HEADING ? describeAgendaDay : describeDay;

  const isUpcoming = tab === 'upcoming';
  const today = getTehranDayStart(now);
  const selectedDay = items.length > 0 ? Math.max(chosenDay, today) : today;
  const isLaterDay = isUpcoming && selectedDay > today;
  const visibleItems = isLaterDay
    ? items.filter(({scheduledAt}) => scheduledAt >= selectedDay)
    : items;
  const rows = insertDayHeadings(visibleItems);
  const firstItemDay = getTehranDayStart(visibleItems.at(0)?.scheduledAt ?? selectedDay);
  // An AwaitingDone follow-up of the previous day is still upcoming, and precedes `selectedDay`.
  const firstDay = isUpcoming ? Math.min(firstItemDay, selectedDay) : firstItemDay;
  const {query} = sources.find(source => source.query.data === undefined) ?? sources[0];
  const isEmpty = query.data !== undefined && items.length === 0;
  const otherTab = isUpcoming ? 'past' : 'upcoming';

  function openEntryForm(): void {
    navigation.navigate('AgendaEntryForm', isLaterDay ? {day: selectedDay} : {});
  }

  function renderRow(row: ListRowData): ReactElement {
    if (typeof row === 'number') {
      return <SectionHeader title={describeHeading(t, language, row, now)} />;
    }
    return isAgendaEntry(row) ? (
      <EntryRow entry={row} />
    ) : (
      <FollowUpRow followUp={row} controller={controller} />
    );
  }

  return (
    <Screen
      header={
        <Header
          backButton="none"
          title={t(isUpcoming ? 'followUps.titles.provider' : 'agenda.pastTitle')}
          subtitle={isPhoneInOtherZone(now) ? t('followUps.tehranTime') : undefined}
          trailing={<AddEntryButton onPress={openEntryForm} />}>
          {isUpcoming && !isEmpty && (
            <WeekStrip items={items} selectedDay={selectedDay} onSelect={setChosenDay} />
          )}
        </Header>
      }>
      <CardList
        key={`${tab}/${selectedDay}`}
        {...pullToRefresh}
        testID="agenda"
        data={rows.filter(row => row !== firstDay)}
        keyExtractor={row => (typeof row === 'number' ? String(row) : row.id)}
        getItemType={row => typeof row}
        renderItem={({item}) => renderRow(item)}
        onEndReached={() => sources.forEach(source => source.loadNextPage())}
        header={
          <>
            <StaleDataBanner query={query} />
            {isUpcoming && items.length > 0 && <NotificationPermissionBanner />}
            <SectionHeader
              title={
                isUpcoming || items.length > 0
                  ? describeHeading(t, language, firstDay, now)
                  : t('followUps.tabs.past')
              }
              action={{label: t(`agenda.${otherTab}Title`), onPress: () => setTab(otherTab)}}
            />
            {query.data !== undefined && items.length > 0 && !rows.includes(firstDay) && (
              <Text color="textSecondary">{t('agenda.freeDay')}</Text>
            )}
          </>
        }
        ListFooterComponent={
          <QueryBoundary query={query} skeleton={<CardListSkeleton count={3} />}>
            {() =>
              isEmpty && (
                <EmptyState
                  icon={isUpcoming ? 'calendar-blank' : 'history'}
                  hue="green"
                  title={t(`followUps.empty.provider.${tab}.title`)}
                  message={t(`followUps.empty.provider.${tab}.message`)}
                  action={
                    isUpcoming
                      ? {label: t('agenda.addFirstEntry'), icon: 'plus', onPress: openEntryForm}
                      : {label: t('agenda.showUpcoming'), onPress: () => setTab('upcoming')}
                  }
                />
              )
            }
          </QueryBoundary>
        }
      />
      <FollowUpDialogs controller={controller} />
    </Screen>
  );
}
