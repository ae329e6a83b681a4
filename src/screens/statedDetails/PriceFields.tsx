import {
  PRICE_UNITS,
  parseTomanAmount,
  type StartingPrice,
  type StatedDetailsFormValues,
  type StatedDetailsInput,
} from '@havali/domain';
import type {ReactElement} from 'react';
import {useController, useWatch, type Control} from 'react-hook-form';
import {ChoiceRow} from '../../components/controls/ChoiceRow';
import {Banner} from '../../components/feedback/Banner';
import {FormAmountField} from '../../components/forms/FormAmountField';
import {FormChipGroup} from '../../components/forms/FormChipGroup';
import {Card} from '../../components/layout/Card';
import {useCatalogNames} from '../../hooks/directory/useCatalogNames';
import {useLocale} from '../../hooks/useLocale';
import {describePriceMonth} from '../../i18n/describePrice';

export interface PriceRow {
  index: number;
  skillId: string;
  storedPrice: StartingPrice | undefined;
  isExpired: boolean;
}

interface PriceFieldsProps extends PriceRow {
  control: Control<StatedDetailsFormValues, unknown, StatedDetailsInput>;
}

export function PriceFields({
  control,
  index,
  skillId,
  storedPrice,
  isExpired,
}: PriceFieldsProps): ReactElement {
  const {t, language} = useLocale();
  const {getSkillNames} = useCatalogNames();
  const {amountToman: amountText, unit} = useWatch({control, name: `prices.${index}`});
  const {field: renewalField} = useController({control, name: `prices.${index}.isRenewed`});
  const isUnchanged =
    storedPrice?.unit === unit && storedPrice.amountToman === parseTomanAmount(amountText);
  return (
    <Card>
      <FormAmountField
        control={control}
        name={`prices.${index}.amountToman`}
        label={getSkillNames([skillId])}
      />
      {amountText !== '' && (
        <FormChipGroup
          control={control}
          name={`prices.${index}.unit`}
          label={t('statedDetails.unit')}
          options={PRICE_UNITS.map(value => ({value, label: t(`prices.units.${value}`)}))}
        />
      )}
      {isUnchanged && isExpired && (
        <Banner tone="warning" icon="clock-alert-outline" message={t('statedDetails.expired')} />
      )}
      {isUnchanged && (
        <ChoiceRow
          role="checkbox"
          title={t('statedDetails.renew')}
          subtitle={t('statedDetails.statedIn', {month: describePriceMonth(storedPrice, language)})}
          isSelected={renewalField.value}
          onPress={() => renewalField.onChange(!renewalField.value)}
        />
      )}
    </Card>
  );
}
