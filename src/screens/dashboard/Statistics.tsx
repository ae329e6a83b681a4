import {
  CALL_STATISTICS_DAY_COUNT,
  formatNumber,
  summarizeCallStatistics,
  type ProviderProfile,
} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon} from '../../components/art/Icon';
import {ErrorBanner} from '../../components/feedback/ErrorBanner';
import {Card} from '../../components/layout/Card';
import {Column, Row} from '../../components/layout/Layout';
import {DarkLeadBlock} from '../../components/layout/LeadBlock';
import {Text} from '../../components/text/Text';
import {useCallStatistics} from '../../hooks/dashboard/useCallStatistics';
import {useLocale} from '../../hooks/useLocale';
import {formatCount} from '../../i18n/formatCount';
import {useNow} from '../../store/clockStore';
import {useFontScale} from '../../theme';
import {CallChart} from './CallChart';

interface StatisticProps {
  /** An unknown value shows as a dash. */
  value: number | undefined;
  isRating?: boolean;
  label: string;
}

const MIN_STATISTIC_WIDTH = 76;

function Statistic({value, isRating, label}: StatisticProps): ReactElement {
  const {language} = useLocale();
  const flexBasis = MIN_STATISTIC_WIDTH * useFontScale();
  const valueText = value === undefined ? '–' : formatNumber(value, language, isRating ? 1 : 0);
  return (
    <Column
      accessible
      role="group"
      aria-label={`${valueText} ${label}`}
      style={[styles.statistic, {flexBasis}]}>
      <Row gap="xs">
        <Text variant="title">{value === 0 ? formatCount(value, language) : valueText}</Text>
        {isRating && <Icon name="star" size={18} color="star" />}
      </Row>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </Column>
  );
}

interface StatisticsProps {
  provider: ProviderProfile;
  /** Renders the statistics as the screen's lead block. */
  isLead?: boolean;
}

export function Statistics({provider, isLead}: StatisticsProps): ReactElement {
  const {t} = useLocale();
  const now = useNow();
  const callsQuery = useCallStatistics(provider.id);
  const callSummary =
    callsQuery.data === undefined ? null : summarizeCallStatistics(callsQuery.data, now);
  const {doneFollowUpCount, ratingAvg, reviewCount} = provider;
  const isRated = reviewCount > 0;
  const Container = isLead ? DarkLeadBlock : Card;
  return (
    <>
      <Container>
        <Row wrap gap="sm" style={styles.figures}>
          <Statistic
            value={callSummary?.totalCount}
            label={t('dashboard.statistics.calls', {
              count: callSummary?.totalCount ?? 0,
              dayCount: CALL_STATISTICS_DAY_COUNT,
            })}
          />
          <Statistic
            value={doneFollowUpCount}
            label={t('providerPage.followUpsDone', {count: doneFollowUpCount})}
          />
          <Statistic
            isRating={isRated}
            value={isRated ? ratingAvg : undefined}
            label={
              isRated
                ? t('dashboard.statistics.rating', {count: reviewCount})
                : t('providerPage.notRated')
            }
          />
        </Row>
        {callSummary && callSummary.totalCount > 0 && <CallChart days={callSummary.recentDays} />}
      </Container>
      {callsQuery.isLoadingError && (
        <ErrorBanner error={callsQuery.error} onRetry={() => callsQuery.refetch()} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figures: {alignItems: 'flex-start'},
  statistic: {flexGrow: 1, alignItems: 'center'},
});
