import {
  formatNumber,
  getCalendarDate,
  localizeDigits,
  type ListingEntry,
  type ProviderProfile,
} from '@havali/domain';
import type {ReactElement} from 'react';
import {Icon} from '../../components/art/Icon';
import {Column, Row} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {useLocale} from '../../hooks/useLocale';
import {RADIUS, SPACE, createThemedStyles, useFontScale} from '../../theme';

interface StatisticProps {
  value: string;
  label: string;
  hasStar?: boolean;
}

/** Four statistics fit one row of a 320 dp screen at the default font scale. */
const MIN_STATISTIC_WIDTH = 64;

function Statistic({value, label, hasStar}: StatisticProps): ReactElement {
  const styles = useStyles();
  const flexBasis = MIN_STATISTIC_WIDTH * useFontScale();
  return (
    <Column accessible style={[styles.statistic, {flexBasis}]}>
      <Row gap="xs">
        <Text weight="bold" align="center">
          {value}
        </Text>
        {hasStar && <Icon name="star" size={16} color="star" />}
      </Row>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </Column>
  );
}

/** The count of done follow-ups or, before the first, the year of registration. */
function HistoryStatistic({provider}: {provider: ProviderProfile}): ReactElement {
  const {t, language} = useLocale();
  const {doneFollowUpCount: count, createdAt} = provider;
  return count > 0 ? (
    <Statistic
      value={formatNumber(count, language)}
      label={t('providerPage.followUpsDone', {count})}
    />
  ) : (
    <Statistic
      value={localizeDigits(String(getCalendarDate(createdAt, language).year), language)}
      label={t('providerPage.registrationYear')}
    />
  );
}

interface ProviderStatisticsProps {
  entry: ListingEntry;
  /** Undefined until it has loaded. */
  provider: ProviderProfile | undefined;
}

export function ProviderStatistics({entry, provider}: ProviderStatisticsProps): ReactElement {
  const {t, language} = useLocale();
  const styles = useStyles();
  const experienceYearCount = provider?.experienceYearCount ?? null;
  const warrantyMonthCount = provider?.warrantyMonthCount ?? null;
  return (
    <Column gap="xs">
      <Row wrap style={styles.panel}>
        {entry.reviewCount > 0 ? (
          <Statistic
            hasStar
            value={formatNumber(entry.ratingAvg, language, 1)}
            label={t('directory.reviewCount', {count: entry.reviewCount})}
          />
        ) : (
          <Statistic value={t('directory.newProvider')} label={t('providerPage.notRated')} />
        )}
        {provider && <HistoryStatistic provider={provider} />}
        {experienceYearCount !== null && (
          <Statistic
            value={t('providerPage.yearCount', {count: experienceYearCount})}
            label={t('providerPage.experience')}
          />
        )}
        {warrantyMonthCount !== null && (
          <Statistic
            value={t('providerPage.monthCount', {count: warrantyMonthCount})}
            label={t('providerPage.warranty')}
          />
        )}
      </Row>
      {(experienceYearCount !== null || warrantyMonthCount !== null) && (
        <Text variant="caption" color="textSecondary" align="end">
          {t('providerPage.statedFootnote')}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  panel: {
    alignItems: 'flex-start',
    rowGap: SPACE.sm,
    paddingVertical: SPACE.sm + 2,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.compactCard,
    backgroundColor: colors.surfaceMuted,
  },
  statistic: {flexGrow: 1, alignItems: 'center'},
}));
