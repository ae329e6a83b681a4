import {formatNumber, type RatingSummary} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {useLocale} from '../../hooks/useLocale';
import {formatCount} from '../../i18n/formatCount';
import {Column, Row} from '../layout/Layout';
import {ProgressBar} from '../feedback/ProgressBar';
import {Text} from '../text/Text';
import {Stars} from './Stars';

export const RATINGS_DESCENDING = [5, 4, 3, 2, 1];
/** Of a caption, in dp. Equal widths for the counts keep the bars equally long. */
const DIGIT_WIDTH = 8;
/** With large text, the histogram wraps below the average. */
const MIN_HISTOGRAM_WIDTH = 120;

/** The average and the histogram. `summary.reviewCount` must be above 0. */
export function RatingBreakdown({summary}: {summary: RatingSummary}): ReactElement {
  const {t, language} = useLocale();
  const {ratingAvg, reviewCount, ratingCounts} = summary;
  const {fontScale} = useWindowDimensions();
  const totalWidth = String(reviewCount).length * DIGIT_WIDTH * fontScale;
  return (
    <Row wrap gap="lg" style={styles.content}>
      <View style={styles.average}>
        <Text variant="display">{formatNumber(ratingAvg, language, 1)}</Text>
        <Stars rating={ratingAvg} />
        <Text variant="caption" color="textSecondary">
          {t('directory.reviewCount', {count: reviewCount})}
        </Text>
      </View>
      <Column fill style={{minWidth: MIN_HISTOGRAM_WIDTH * fontScale}}>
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
              <Column fill>
                <ProgressBar fraction={total / reviewCount} color="star" trackColor="cardBorder" />
              </Column>
              <Text
                variant="caption"
                color="textSecondary"
                align="end"
                style={{minWidth: totalWidth}}>
                {formatCount(total, language)}
              </Text>
            </Row>
          );
        })}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
  average: {alignItems: 'center', gap: 2},
  rating: {minWidth: 12},
});
