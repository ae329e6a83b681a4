import {formatAmount, type StartingPrice} from '@havali/domain';
import type {ReactElement} from 'react';
import {useLocale} from '../../hooks/useLocale';
import {Text} from '../text/Text';

/** Reads "From 9 million toman per metre", with the amount emphasized. */
export function PriceLabel({price}: {price: StartingPrice}): ReactElement {
  const {t, language} = useLocale();
  return (
    <Text variant="label" color="textSecondary">
      {t('prices.from')}{' '}
      <Text variant="label" weight="bold">
        {formatAmount(price.amountToman, language)}
      </Text>{' '}
      {t('prices.suffix', {unit: t(`prices.units.${price.unit}`)})}
    </Text>
  );
}
