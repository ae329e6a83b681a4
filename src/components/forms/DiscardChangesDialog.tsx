import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {DiscardConfirmation} from './DiscardConfirmation';

interface DiscardChangesDialogProps {
  hasChanges: boolean;
  onDiscard?: () => void;
}

/**
 * Asks before a screen with unsaved input is closed by any means. To leave after saving, use
 * `useCloseOnSuccess`.
 */
export function DiscardChangesDialog({
  hasChanges,
  onDiscard,
}: DiscardChangesDialogProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({data}) => setBlockedAction(data.action));

  function discardChanges(): void {
    if (blockedAction) {
      onDiscard?.();
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <DiscardConfirmation
      isOpen={blockedAction !== null}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
