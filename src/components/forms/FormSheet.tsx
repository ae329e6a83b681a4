import type {ReactElement, ReactNode} from 'react';
import {useDisclosure} from '../../hooks/useDisclosure';
import {DiscardChangesDialog} from './DiscardChangesDialog';
import {DiscardConfirmation} from './DiscardConfirmation';
import {Sheet} from '../overlays/Sheet';

interface FormSheetProps {
  title: string;
  hasChanges: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that is open while mounted, and asks before it or its screen closes with unsaved input. */
export function FormSheet({title, hasChanges, onClose, children}: FormSheetProps): ReactElement {
  const confirmation = useDisclosure();
  return (
    <>
      {/* A swipe has already dismissed the sheet, so it remounts after "Keep editing". */}
      <Sheet
        isFullHeight
        title={title}
        isOpen={!confirmation.isOpen}
        onClose={hasChanges ? confirmation.onOpen : onClose}>
        {children}
      </Sheet>
      <DiscardConfirmation {...confirmation} onConfirm={onClose} />
      <DiscardChangesDialog hasChanges={hasChanges} />
    </>
  );
}
