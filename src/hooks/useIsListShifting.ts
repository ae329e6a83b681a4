import type {UseMutationResult} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

/** Exceeds a listener's latency after the response, plus the interval of a double tap. */
const SHIFT_DURATION_MS = 1500;

/**
 * True while `mutation` removes an item from a list, and shortly after. The list's buttons must be
 * disabled meanwhile, because the next item's button moves to the position of the last tap.
 */
export function useIsListShifting({
  status,
  submittedAt,
}: Pick<UseMutationResult, 'status' | 'submittedAt'>): boolean {
  const [lastShiftSubmittedAt, setLastShiftSubmittedAt] = useState(0);
  useEffect(() => {
    if (status === 'success') {
      const timer = setTimeout(() => setLastShiftSubmittedAt(submittedAt), SHIFT_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [status, submittedAt]);
  return status === 'pending' || (status === 'success' && submittedAt !== lastShiftSubmittedAt);
}
