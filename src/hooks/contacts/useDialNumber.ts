import {useRef} from 'react';
import {setUndialedPhone} from '../../store/dialerStore';
import {useServices} from '../useServices';

/** The upper bound on the dialer's launch time, during which the button can be tapped again. */
const DOUBLE_TAP_INTERVAL_MS = 2000;

/**
 * Returns a function that opens the dialer or the copy-number sheet. It resolves to false when the
 * user cancels, and for the second tap of a double tap.
 */
export function useDialNumber(): (phone: string) => Promise<boolean> {
  const {dialer} = useServices();
  const recentPhonesRef = useRef(new Set<string>());
  return async phone => {
    const recentPhones = recentPhonesRef.current;
    if (recentPhones.has(phone)) {
      return false;
    }
    recentPhones.add(phone);
    setTimeout(() => recentPhones.delete(phone), DOUBLE_TAP_INTERVAL_MS);

    const result = await dialer.dialNumber(phone);
    if (result === 'unavailable') {
      setUndialedPhone(phone);
    }
    return result !== 'cancelled';
  };
}
