import {
  PRICE_UNITS,
  parseTomanAmount,
  type StartingPrice,
  type StatedDetailsFormValues,
  type StatedDetailsInput,
} from '@havali/domain';
import {useState, type ReactElement} from 'react';
import {useController, useWatch, type Control} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {ChoiceRow} from '../../components/controls/ChoiceRow';
import {TextLink} from '../../components/controls/TextLink';
import {Banner} from '../../components/feedback/Banner';
import {FormAmountField} from '../../components/forms/FormAmountField';
import {FormChipGroup} from '../../components/forms/FormChipGroup';
import {Card} from '../../components/layout/Card';
import {useCatalogNames} from '../../hooks/directory/useCatalogNames';
import {useLocale} from '../../hooks/useLocale';
import {describePriceMonth} from '../../i18n/describePrice';
import {SPACE, useFontScale} from '../../theme';

// Above this, a unit inside the field would clip the amount.
const MAX_INLINE_UNIT_FONT_SCALE = 1.3;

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
  const [isUnitExpanded, setIsUnitExpanded] = useState(false);
  const hasRoomForUnit = useFontScale() <= MAX_INLINE_UNIT_FONT_SCALE;
  const isUnitCollapsed = isUnchanged && hasRoomForUnit && !isUnitExpanded;
  return (
    <Card
      tone={isUnchanged && isExpired ? 'warning' : undefined}
      style={isUnchanged && styles.cardWithRenewal}>
      <FormAmountField
        control={control}
        name={`prices.${index}.amountToman`}
        label={getSkillNames([skillId])}
        trailing={
          isUnitCollapsed && (
            <TextLink
              icon="chevron-down"
              label={t(`prices.units.${unit}`)}
              aria-expanded={false}
              onPress={() => setIsUnitExpanded(true)}
              style={styles.unitLink}
            />
          )
        }
      />
      {amountText !== '' && !isUnitCollapsed && (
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

const styles = StyleSheet.create({
  cardWithRenewal: {gap: SPACE.sm, paddingBottom: SPACE.xs},
  unitLink: {paddingEnd: SPACE.md},
});
