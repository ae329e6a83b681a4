import {getErrorCode} from '@havali/domain';
import type {ReactElement} from 'react';
import {useIsOnline} from '../../hooks/useIsOnline';
import {Button, type ButtonProps} from '../controls/Button';
import {ErrorBanner} from '../feedback/ErrorBanner';
import {OfflineBanner} from '../feedback/OfflineBanner';

interface OnlineSubmitButtonProps extends ButtonProps {
  mutation: {isPending: boolean; error: Error | null};
  /** Omit it where the form already shows an `OfflineBanner`. */
  offlineMessage?: string;
}

/** A form's main button, below the last error. Offline, it is disabled and says why. */
export function OnlineSubmitButton({
  mutation,
  offlineMessage,
  disabled,
  ...props
}: OnlineSubmitButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const isErrorShown = isOnline || getErrorCode(mutation.error) === 'outcomeUnknown';
  return (
    <>
      {isErrorShown && <ErrorBanner error={mutation.error} />}
      {offlineMessage !== undefined && <OfflineBanner message={offlineMessage} />}
      <Button {...props} disabled={disabled || !isOnline} isLoading={mutation.isPending} />
    </>
  );
}
