import type {ReactElement} from 'react';
import {ActivityIndicator, type ActivityIndicatorProps} from 'react-native';
import {useLocale} from '../../hooks/useLocale';
import {useTheme} from '../../theme';

export function Spinner({size}: Pick<ActivityIndicatorProps, 'size'>): ReactElement {
  const {t} = useLocale();
  const {colors} = useTheme();
  return <ActivityIndicator aria-label={t('common.loading')} size={size} color={colors.primary} />;
}
