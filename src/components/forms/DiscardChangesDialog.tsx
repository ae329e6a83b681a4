import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {DiscardConfirmation} from './DiscardConfirmation';

/**
 * Asks before a screen with unsaved input is closed by any means. To leave after saving, use
 * `useCloseOnSuccess`.
 */
export function DiscardChangesDialog({hasChanges}: {hasChanges: boolean}): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({data}) => setBlockedAction(data.action));
  return (
    <DiscardConfirmation
      isOpen={blockedAction !== null}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
