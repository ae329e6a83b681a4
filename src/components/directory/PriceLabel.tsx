import {formatAmount, type StartingPrice} from '@havali/domain';
import type {ReactElement} from 'react';
import {useLocale} from '../../hooks/useLocale';
import {Text} from '../text/Text';

interface PriceLabelProps {
  price: StartingPrice;
  /** Marks the price as the provider's own statement, where no heading does. */
  isAttributed?: boolean;
}

/** Renders "From 9 million toman per metre", with the amount emphasized. */
export function PriceLabel({price, isAttributed}: PriceLabelProps): ReactElement {
  const {t, language} = useLocale();
  return (
    <Text variant="label" color="textSecondary">
      {t(isAttributed ? 'prices.quotedFrom' : 'prices.from')}{' '}
      <Text variant={isAttributed ? 'label' : 'body'} weight="bold">
        {formatAmount(price.amountToman, language)}
      </Text>{' '}
      {t('prices.suffix', {unit: t(`prices.units.${price.unit}`)})}
    </Text>
  );
}
