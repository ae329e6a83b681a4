import {setUndialedPhone} from '../../store/dialerStore';
import {useServices} from '../useServices';

/** Returns a function that opens the dialer or the copy-number sheet; false means cancelled. */
export function useDialNumber(): (phone: string) => Promise<boolean> {
  const {dialer} = useServices();
  return async phone => {
    const result = await dialer.dialNumber(phone);
    if (result === 'unavailable') {
      setUndialedPhone(phone);
    }
    return result !== 'cancelled';
  };
}
