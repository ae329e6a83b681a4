import type {ProviderProfile} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ListRow} from '../../components/layout/ListRow';
import {useLocale} from '../../hooks/useLocale';

export function StatedDetailsRow({provider}: {provider: ProviderProfile}): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  const {prices, categoryIds} = provider;
  return (
    <ListRow
      icon="tag-outline"
      title={t('statedDetails.title')}
      subtitle={
        prices.length > 0
          ? t('statedDetails.priceCount', {value: prices.length, total: categoryIds.length})
          : t('statedDetails.noPrices')
      }
      onPress={() => navigation.navigate('StatedDetails')}
    />
  );
}
