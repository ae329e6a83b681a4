import type {ReactElement} from 'react';
import {useLocale} from '../../hooks/useLocale';
import {useHasUnknownOutcome} from '../../hooks/useSubmission';
import {ConfirmDialog} from '../overlays/ConfirmDialog';
import type {SheetState} from '../overlays/Sheet';

export function DiscardConfirmation(props: SheetState & {onConfirm: () => void}): ReactElement {
  const {t} = useLocale();
  const variant = useHasUnknownOutcome() ? 'unconfirmed' : 'unsaved';
  return (
    <ConfirmDialog
      {...props}
      title={t(`discardDialog.${variant}.title`)}
      message={t(`discardDialog.${variant}.message`)}
      confirmLabel={t(`discardDialog.${variant}.confirm`)}
      dismissLabel={t('common.keepEditing')}
    />
  );
}
