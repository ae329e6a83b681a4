import {isPriceExpired, type StartingPrice} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {PriceLabel} from '../../components/directory/PriceLabel';
import {Row} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {useCatalogNames} from '../../hooks/directory/useCatalogNames';
import {useLocale} from '../../hooks/useLocale';
import {describePriceMonth} from '../../i18n/describePrice';
import {joinTexts} from '../../i18n/joinTexts';
import {useNow} from '../../store/clockStore';
import {SPACE} from '../../theme';
import {PageSection} from './PageSection';

interface PriceRowProps {
  price: StartingPrice;
  /** The month that the section's heading states. */
  headingMonth: string | undefined;
}

function PriceRow({price, headingMonth}: PriceRowProps): ReactElement {
  const {t, language} = useLocale();
  const {getSkillNames} = useCatalogNames();
  const isExpired = isPriceExpired(price, useNow());
  const month = describePriceMonth(price, language);
  return (
    <View accessible style={styles.row}>
      <Row wrap style={styles.priceLine}>
        <Text weight="medium">{getSkillNames([price.skillId])}</Text>
        <PriceLabel price={price} />
      </Row>
      {(isExpired || month !== headingMonth) && (
        <Text variant="caption" color={isExpired ? 'warning' : 'textSecondary'}>
          {t(isExpired ? 'providerPage.expiredPriceMonth' : 'providerPage.priceMonth', {month})}
        </Text>
      )}
    </View>
  );
}

export function PriceSection({prices}: {prices: StartingPrice[]}): ReactElement | null {
  const {t, language} = useLocale();
  const now = useNow();
  if (prices.length === 0) {
    return null;
  }
  const currentPrice = prices.find(price => !isPriceExpired(price, now));
  const headingMonth = currentPrice && describePriceMonth(currentPrice, language);
  return (
    <PageSection
      title={t('providerPage.prices')}
      note={joinTexts(t, [t('providerPage.statedByProvider'), headingMonth])}>
      {prices.map(price => (
        <PriceRow key={price.skillId} price={price} headingMonth={headingMonth} />
      ))}
    </PageSection>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: SPACE.md},
  priceLine: {justifyContent: 'space-between', columnGap: SPACE.md},
});
