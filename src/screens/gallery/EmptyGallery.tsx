import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {EmptyState} from '../../components/feedback/EmptyState';
import {useLocale} from '../../hooks/useLocale';

/** For a portfolio that was emptied, or a provider that was unlisted, after the page had loaded. */
export function EmptyGallery(): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="image-off-outline"
      hue="brown"
      title={t('providerPage.noPhotosTitle')}
      message={t('providerPage.noPhotosMessage')}
      action={{label: t('common.back'), onPress: () => navigation.goBack()}}
    />
  );
}
