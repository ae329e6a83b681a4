import {useEffect, useState} from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * True for DOUBLE_TAP_INTERVAL_MS after mounting. A submit button that appears at the position of
 * the previous step's Continue is disabled meanwhile, so that a double tap cannot submit the form.
 */
export function useIsInDoubleTapInterval(): boolean {
  const [isInInterval, setIsInInterval] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsInInterval(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return isInInterval;
}
