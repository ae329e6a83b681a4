import {formatNumber, type RatingSummary} from '@havali/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useLocale} from '../../hooks/useLocale';
import {RADIUS, createThemedStyles} from '../../theme';
import {Card} from '../Card';
import {Stars} from '../directory/Stars';
import {Column, Row} from '../Layout';
import {Text} from '../Text';

const RATINGS_DESCENDING = [5, 4, 3, 2, 1];

/** The average and the histogram. `summary.reviewCount` must be above 0. */
export function RatingSummaryCard({summary}: {summary: RatingSummary}): ReactElement {
  const {t, language} = useLocale();
  const styles = useStyles();
  const {ratingAvg, reviewCount, ratingCounts} = summary;
  return (
    <Card>
      <Row gap="lg">
        <View style={styles.average}>
          <Text variant="display">{formatNumber(ratingAvg, language, 1)}</Text>
          <Stars rating={ratingAvg} />
          <Text variant="caption" color="textSecondary">
            {t('directory.reviewCount', {count: reviewCount})}
          </Text>
        </View>
        <Column fill>
          {RATINGS_DESCENDING.map(rating => {
            const total = ratingCounts[rating - 1];
            return (
              <Row
                key={rating}
                gap="sm"
                accessible
                role="img"
                aria-label={t('providerPage.histogramRow', {rating, total})}>
                <Text variant="caption" color="textSecondary" align="center" style={styles.rating}>
                  {formatNumber(rating, language)}
                </Text>
                <View style={styles.track}>
                  <View style={[styles.bar, {width: `${(100 * total) / reviewCount}%`}]} />
                </View>
              </Row>
            );
          })}
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  average: {alignItems: 'center', gap: 2},
  rating: {minWidth: 12},
  track: {flex: 1, borderRadius: RADIUS.full, backgroundColor: colors.surfaceMuted},
  bar: {height: 6, borderRadius: RADIUS.full, backgroundColor: colors.star},
}));
