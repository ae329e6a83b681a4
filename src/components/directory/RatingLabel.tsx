import {formatNumber} from '@havali/domain';
import type {ReactElement} from 'react';
import {useLocale} from '../../hooks/useLocale';
import {Icon} from '../art/Icon';
import {Row} from '../layout/Layout';
import {Text} from '../text/Text';

/** Shows "New" for a `ratingAvg` of 0, which means that there are no reviews. */
export function RatingLabel({
  ratingAvg,
  reviewCount,
  isCompact,
}: {
  ratingAvg: number;
  reviewCount?: number;
  /** Shows `reviewCount` without its noun. */
  isCompact?: boolean;
}): ReactElement {
  const {t, language} = useLocale();
  if (ratingAvg === 0) {
    return (
      <Row gap="xs">
        <Icon name="star-four-points" size={15} color="info" />
        <Text variant="label" weight="bold" color="info">
          {t('directory.newProvider')}
        </Text>
      </Row>
    );
  }
  return (
    <Row gap="xs" wrap>
      <Icon name="star" size={16} color="star" />
      <Text variant="label" weight="bold">
        {formatNumber(ratingAvg, language, 1)}
      </Text>
      {reviewCount !== undefined && (
        <Text
          variant="label"
          color="textSecondary"
          aria-label={t('directory.reviewCount', {count: reviewCount})}>
          (
          {isCompact
            ? formatNumber(reviewCount, language)
            : t('directory.reviewCount', {count: reviewCount})}
          )
        </Text>
      )}
    </Row>
  );
}
