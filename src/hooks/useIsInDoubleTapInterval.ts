import {useEffect, useState} from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * True for DOUBLE_TAP_INTERVAL_MS after mounting. A button that appears where the user has just
 * tapped is disabled meanwhile, so that the second tap of a double tap cannot press it.
 */
export function useIsInDoubleTapInterval(): boolean {
  const [isInInterval, setIsInInterval] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsInInterval(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return isInInterval;
}
