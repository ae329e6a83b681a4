import {MAX_SAVED_PROVIDER_COUNT} from '@havali/domain';
import type {ReactElement} from 'react';
import {IconButton} from '../../components/controls/IconButton';
import {useSavedProviderIds, useSetProviderSaved} from '../../hooks/saved/useSavedProviderIds';
import {useLocale} from '../../hooks/useLocale';
import {useToast} from '../../hooks/useToast';
import type {HeaderButtonProps} from './ProviderMenu';

export function SaveButton({entry, variant}: HeaderButtonProps): ReactElement {
  const {t} = useLocale();
  const {showWarning} = useToast();
  const savedIds = useSavedProviderIds();
  const setProviderSaved = useSetProviderSaved();

  function saveProvider(): void {
    if (savedIds.length < MAX_SAVED_PROVIDER_COUNT) {
      setProviderSaved(entry.id, true);
    } else {
      showWarning(t('providerPage.savedListFull', {limit: MAX_SAVED_PROVIDER_COUNT}));
    }
  }

  return savedIds.includes(entry.id) ? (
    <IconButton
      variant={variant}
      icon="heart"
      color="danger"
      label={t('providerPage.unsave')}
      onPress={() => setProviderSaved(entry.id, false)}
    />
  ) : (
    <IconButton
      variant={variant}
      icon="heart-outline"
      label={t('providerPage.save')}
      onPress={saveProvider}
    />
  );
}
