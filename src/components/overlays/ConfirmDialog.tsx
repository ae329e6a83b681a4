import type {ReactElement} from 'react';
import {useLocale} from '../../hooks/useLocale';
import {Button} from '../controls/Button';
import {Banner} from '../feedback/Banner';
import {ErrorBanner} from '../feedback/ErrorBanner';
import {Sheet, type SheetState} from './Sheet';
import {Text} from '../text/Text';

interface ConfirmDialogProps extends SheetState {
  title: string;
  /** States what `onConfirm` will change. */
  message: string;
  /** Shown above `message`, for a loss that the user may not expect. */
  warning?: string;
  confirmLabel: string;
  dismissLabel?: string;
  variant?: 'danger' | 'primary';
  isLoading?: boolean;
  error?: Error | null;
  /** The dialog stays open until the caller closes it, so that it can show progress and failure. */
  onConfirm: () => void;
}

export function ConfirmDialog({
  message,
  warning,
  confirmLabel,
  dismissLabel,
  variant = 'danger',
  isLoading,
  error = null,
  onConfirm,
  ...sheetProps
}: ConfirmDialogProps): ReactElement {
  const {t} = useLocale();
  return (
    <Sheet {...sheetProps}>
      {warning ? <Banner tone="warning" icon="alert-outline" message={warning} /> : null}
      <Text color="textSecondary">{message}</Text>
      <ErrorBanner error={error} />
      <Button label={confirmLabel} variant={variant} isLoading={isLoading} onPress={onConfirm} />
      <Button
        label={dismissLabel ?? t('common.cancel')}
        variant="outline"
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
