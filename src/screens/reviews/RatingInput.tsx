import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {FieldError} from '../../components/forms/FieldError';
import {Icon} from '../../components/art/Icon';
import {Column, Row} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {Touchable} from '../../components/controls/Touchable';
import {useLocale} from '../../hooks/useLocale';
import {SIZE} from '../../theme';

interface RatingInputProps {
  /** 0 until a star is chosen. */
  rating: number;
  onChange: (rating: number) => void;
  isDisabled: boolean;
  isInvalid: boolean;
}

export function RatingInput({
  rating,
  onChange,
  isDisabled,
  isInvalid,
}: RatingInputProps): ReactElement {
  const {t} = useLocale();
  const words = t('writeReview.ratingWords', {returnObjects: true});
  return (
    <Column gap="xs" style={styles.container}>
      <Text variant="heading" align="center">
        {t('writeReview.ratingQuestion')}
      </Text>
      <Row role="radiogroup" aria-label={t('writeReview.ratingQuestion')} gap="xs">
        {words.map((word, index) => {
          const starCount = index + 1;
          const isFilled = starCount <= rating;
          return (
            <Touchable
              key={starCount}
              role="radio"
              aria-label={t('writeReview.starLabel', {count: starCount, word})}
              aria-checked={starCount === rating}
              disabled={isDisabled}
              onPress={() => onChange(starCount)}>
              <Icon
                name={isFilled ? 'star' : 'star-outline'}
                color={isFilled ? 'star' : 'textSecondary'}
                size={SIZE.touchTarget}
              />
            </Touchable>
          );
        })}
      </Row>
      {isInvalid ? (
        <FieldError message={t('writeReview.ratingRequired')} />
      ) : (
        <Text weight="bold" color={rating > 0 ? 'text' : 'textSecondary'}>
          {words[rating - 1] ?? t('writeReview.noRating')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({container: {alignItems: 'center'}});
