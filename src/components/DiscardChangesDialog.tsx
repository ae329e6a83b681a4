import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useLocale} from '../hooks/useLocale';
import {ConfirmDialog} from './ConfirmDialog';

/**
 * Asks before a screen with unsaved input is closed by any means. To leave after saving, use
 * `useCloseOnSuccess`.
 */
export function DiscardChangesDialog({hasChanges}: {hasChanges: boolean}): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({data}) => setBlockedAction(data.action));
  return (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      dismissLabel={t('common.keepEditing')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
