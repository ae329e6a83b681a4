import {getErrorCode, type ErrorCode} from '@havali/domain';
import type {ReactElement} from 'react';
import {ErrorBanner} from '../../components/feedback/ErrorBanner';

const TRANSIENT_ERROR_CODES: ErrorCode[] = [
  'unreachable',
  'outcomeUnknown',
  'smsUnavailable',
  'unknown',
];

interface SignInErrorProps {
  error: Error | null;
  onRetry: () => void;
}

/** Offers Retry only when the same request can succeed. */
export function SignInError({error, onRetry}: SignInErrorProps): ReactElement {
  const isTransient = TRANSIENT_ERROR_CODES.includes(getErrorCode(error));
  return <ErrorBanner error={error} onRetry={isTransient ? onRetry : undefined} />;
}
