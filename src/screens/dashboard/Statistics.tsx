import {
  CALL_STATISTICS_DAY_COUNT,
  summarizeCallStatistics,
  type ProviderProfile,
} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {ErrorBanner} from '../../components/feedback/ErrorBanner';
import {Row} from '../../components/layout/Layout';
import {Skeleton, SkeletonBlock} from '../../components/feedback/Skeleton';
import {useCallStatistics} from '../../hooks/dashboard/useCallStatistics';
import {useUpcomingFollowUpCount} from '../../hooks/followUps/useUpcomingFollowUpCount';
import {useLocale} from '../../hooks/useLocale';
import {useNow} from '../../store/clockStore';
import {CallChart} from './CallChart';
import {StatisticTile} from './StatisticTile';

export function Statistics({provider}: {provider: ProviderProfile}): ReactElement {
  const {t} = useLocale();
  const now = useNow();
  const upcomingFollowUpCount = useUpcomingFollowUpCount();
  const callsQuery = useCallStatistics(provider.id);
  const callSummary =
    callsQuery.data === undefined ? null : summarizeCallStatistics(callsQuery.data, now);
  const {doneFollowUpCount, ratingAvg, reviewCount} = provider;
  const isRated = reviewCount > 0;
  return (
    <>
      <Row wrap gap="sm" style={styles.grid}>
        <StatisticTile
          icon="phone-incoming"
          hue="blue"
          value={callSummary?.totalCount}
          label={t('dashboard.statistics.calls', {
            count: callSummary?.totalCount ?? 0,
            dayCount: CALL_STATISTICS_DAY_COUNT,
          })}
        />
        <StatisticTile
          icon="calendar-clock"
          hue="violet"
          value={upcomingFollowUpCount}
          label={t('dashboard.statistics.upcomingFollowUps', {count: upcomingFollowUpCount ?? 0})}
        />
        <StatisticTile
          icon="check-circle"
          hue="green"
          value={doneFollowUpCount}
          label={t('providerPage.followUpsDone', {count: doneFollowUpCount})}
        />
        <StatisticTile
          icon="star"
          hue="amber"
          value={isRated ? ratingAvg : undefined}
          fractionDigitCount={1}
          label={
            isRated
              ? t('dashboard.statistics.rating', {count: reviewCount})
              : t('providerPage.notRated')
          }
        />
      </Row>
      {callSummary && <CallChart days={callSummary.recentDays} />}
      {callsQuery.isPending && (
        <Skeleton>
          <SkeletonBlock height={180} />
        </Skeleton>
      )}
      {callsQuery.isLoadingError && (
        <ErrorBanner error={callsQuery.error} onRetry={() => callsQuery.refetch()} />
      )}
    </>
  );
}

const styles = StyleSheet.create({grid: {alignItems: 'stretch'}});
