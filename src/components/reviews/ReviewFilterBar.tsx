import {
  EMPTY_REVIEW_FILTER,
  formatNumber,
  isReviewFilterActive,
  type RatingCounts,
  type ReviewFilter,
} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useLocale} from '../../hooks/useLocale';
import {FontScaleLimitContext, MAX_PINNED_FONT_SCALE} from '../../theme';
import {Chip} from '../controls/Chip';
import {Column, Row} from '../layout/Layout';
import {RATINGS_DESCENDING} from './RatingBreakdown';

interface ReviewFilterBarProps {
  ratingCounts: RatingCounts;
  filter: ReviewFilter;
  onChange: (filter: ReviewFilter) => void;
}

/** The font scale limit keeps the five rating chips in one row. */
export function ReviewFilterBar({
  ratingCounts,
  filter,
  onChange,
}: ReviewFilterBarProps): ReactElement {
  const {t, language} = useLocale();
  return (
    <FontScaleLimitContext value={MAX_PINNED_FONT_SCALE}>
      <Column gap="sm">
        <Row wrap gap="sm">
          <Chip
            role="checkbox"
            label={t('reviewFilter.all')}
            isSelected={!isReviewFilterActive(filter)}
            onPress={() => onChange(EMPTY_REVIEW_FILTER)}
            style={styles.chip}
          />
          <Chip
            role="checkbox"
            icon="calendar-check-outline"
            label={t('reviewFilter.doneFollowUp')}
            isSelected={filter.requiresDoneFollowUp}
            onPress={() =>
              onChange({...filter, requiresDoneFollowUp: !filter.requiresDoneFollowUp})
            }
            style={styles.chip}
          />
        </Row>
        <Row wrap gap="sm">
          {RATINGS_DESCENDING.map(rating => {
            const total = ratingCounts[rating - 1];
            const isSelected = filter.rating === rating;
            return (
              <Chip
                key={rating}
                role="checkbox"
                label={formatNumber(rating, language)}
                trailingIcon="star"
                aria-label={t('reviewFilter.rating', {count: rating})}
                isSelected={isSelected}
                disabled={total === 0 && !isSelected}
                onPress={() => onChange({...filter, rating: isSelected ? null : rating})}
                style={[styles.chip, styles.ratingChip]}
              />
            );
          })}
        </Row>
      </Column>
    </FontScaleLimitContext>
  );
}

const styles = StyleSheet.create({
  chip: {flexGrow: 1},
  ratingChip: {gap: 2, paddingHorizontal: 2},
});
