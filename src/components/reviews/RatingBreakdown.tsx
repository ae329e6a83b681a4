import {formatNumber, type RatingSummary} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../hooks/useLocale';
import {formatCount} from '../../i18n/formatCount';
import {FontScaleLimitContext, MAX_PINNED_FONT_SCALE, useFontScale} from '../../theme';
import {ProgressBar} from '../feedback/ProgressBar';
import {Column, Row} from '../layout/Layout';
import {Text} from '../text/Text';
import {Stars} from './Stars';

export const RATINGS_DESCENDING = [5, 4, 3, 2, 1];
/** The widest caption digit, in dp. Labels of equal width give the bars equal lengths. */
const DIGIT_WIDTH = 9;
/** With less width, the histogram wraps below the average. */
const MIN_HISTOGRAM_WIDTH = 120;

function RatingHistogram({summary}: {summary: RatingSummary}): ReactElement {
  const {t, language} = useLocale();
  const fontScale = useFontScale();
  const ratingStyle = {minWidth: DIGIT_WIDTH * fontScale};
  const totalStyle = {minWidth: String(summary.reviewCount).length * DIGIT_WIDTH * fontScale};
  return (
    <Column fill style={{minWidth: MIN_HISTOGRAM_WIDTH * fontScale}}>
      {RATINGS_DESCENDING.map(rating => {
        const total = summary.ratingCounts[rating - 1];
        return (
          <Row
            key={rating}
            gap="sm"
            accessible
            role="img"
            aria-label={t('providerPage.histogramRow', {rating, total})}>
            <Text variant="caption" color="textSecondary" align="center" style={ratingStyle}>
              {formatNumber(rating, language)}
            </Text>
            <Column fill>
              <ProgressBar
                fraction={total / summary.reviewCount}
                color="star"
                trackColor="cardBorder"
              />
            </Column>
            <Text variant="caption" color="textSecondary" align="end" style={totalStyle}>
              {formatCount(total, language)}
            </Text>
          </Row>
        );
      })}
    </Column>
  );
}

/** `summary.reviewCount` must be above 0. The font scale limit leaves room for the first review. */
export function RatingBreakdown({summary}: {summary: RatingSummary}): ReactElement {
  const {t, language} = useLocale();
  return (
    <FontScaleLimitContext value={MAX_PINNED_FONT_SCALE}>
      <Row wrap gap="lg" style={styles.content}>
        <View style={styles.average}>
          <Text variant="display">{formatNumber(summary.ratingAvg, language, 1)}</Text>
          <Stars rating={summary.ratingAvg} />
          <Text variant="caption" color="textSecondary">
            {t('directory.reviewCount', {count: summary.reviewCount})}
          </Text>
        </View>
        <RatingHistogram summary={summary} />
      </Row>
    </FontScaleLimitContext>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
  average: {alignItems: 'center', gap: 2},
});
