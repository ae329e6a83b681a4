import {getErrorCode, type ErrorCode} from '@havali/domain';
import type {ReactElement} from 'react';
import {ErrorBanner} from '../../components/feedback/ErrorBanner';

const TRANSIENT_ERROR_CODES: ErrorCode[] = [
  'unreachable',
  'outcomeUnknown',
  'serverError',
  'smsUnavailable',
  'unknown',
];

interface VerificationErrorProps {
  error: Error | null;
  onRetry: () => void;
}

/** Offers Retry only when the same request can succeed. */
export function VerificationError({error, onRetry}: VerificationErrorProps): ReactElement {
  const isTransient = TRANSIENT_ERROR_CODES.includes(getErrorCode(error));
  return <ErrorBanner error={error} onRetry={isTransient ? onRetry : undefined} />;
}
