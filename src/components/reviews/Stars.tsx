import type {ReactElement} from 'react';
import {useLocale} from '../../hooks/useLocale';
import {Icon, type IconName} from '../art/Icon';
import {Row} from '../layout/Layout';

const STAR_NUMBERS = [1, 2, 3, 4, 5];

function getStarIcon(filledFraction: number): IconName {
  if (filledFraction >= 0.75) {
    return 'star';
  }
  return filledFraction >= 0.25 ? 'star-half-full' : 'star-outline';
}

export function Stars({rating}: {rating: number}): ReactElement {
  const {t} = useLocale();
  return (
    <Row accessible role="img" aria-label={t('directory.ratingOutOfFive', {rating})}>
      {STAR_NUMBERS.map(starNumber => (
        <Icon key={starNumber} name={getStarIcon(rating - starNumber + 1)} size={16} color="star" />
      ))}
    </Row>
  );
}
