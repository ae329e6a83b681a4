import type {ReactElement} from 'react';
import {useLocale} from '../../hooks/useLocale';
import {ConfirmDialog} from '../overlays/ConfirmDialog';
import type {SheetState} from '../overlays/Sheet';

export function DiscardConfirmation(props: SheetState & {onConfirm: () => void}): ReactElement {
  const {t} = useLocale();
  return (
    <ConfirmDialog
      {...props}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      dismissLabel={t('common.keepEditing')}
    />
  );
}
