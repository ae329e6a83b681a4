import type {UseMutationResult} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

/** Covers a listener's delay after the response, and a second tap that is already under way. */
const SHIFT_DURATION_MS = 1500;

/**
 * True while `mutation` removes an item from a list, and shortly after. The list's buttons must be
 * disabled meanwhile, because the next item's button moves to where the user has just tapped.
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
