import {EMPTY_ADDRESS, addressSchema, type AddressValues} from '@havali/domain';
import {z} from 'zod';
import {createPersistedStore} from './createPersistedStore';

/** The address of the customer's last follow-up, which prefills the next one. */
export const useAddressStore = createPersistedStore(
  'address',
  z.object({lastAddress: addressSchema}),
  {lastAddress: EMPTY_ADDRESS},
);

/** Returns an empty address for a provider in another city. */
export function getRememberedAddress(cityId: string): AddressValues {
  const {lastAddress} = useAddressStore.getState();
  return (lastAddress.district?.cityId ?? cityId) === cityId ? lastAddress : EMPTY_ADDRESS;
}

/** Omits the position, which the customer must attach to each follow-up. */
export function rememberAddress(address: AddressValues): void {
  useAddressStore.setState({lastAddress: {...address, position: null}});
}
