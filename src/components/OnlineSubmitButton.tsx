import type {ReactElement} from 'react';
import {useIsOnline} from '../hooks/useIsOnline';
import {Banner} from './Banner';
import {Button, type ButtonProps} from './Button';
import {ErrorBanner} from './ErrorBanner';

interface OnlineSubmitButtonProps extends ButtonProps {
  mutation: {isPending: boolean; error: Error | null};
  offlineMessage: string;
}

/** A form's main button, below the last error. Offline, it is disabled and says why. */
export function OnlineSubmitButton({
  mutation,
  offlineMessage,
  disabled,
  ...props
}: OnlineSubmitButtonProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <>
      {isOnline ? (
        <ErrorBanner error={mutation.error} />
      ) : (
        <Banner tone="warning" icon="wifi-off" message={offlineMessage} />
      )}
      <Button {...props} disabled={disabled || !isOnline} isLoading={mutation.isPending} />
    </>
  );
}
