import type {AddressValues} from './callables';
import type {FollowUp, FollowUpAddress} from './models';

export const EMPTY_ADDRESS: AddressValues = {district: null, text: '', position: null};

/** Returns the part of `address` that the follow-up itself stores, and a request therefore shows. */
export function getAddressFields({
  district,
  text,
  position,
}: AddressValues): Pick<FollowUp, 'district' | 'hasAddress'> {
  return {district, hasAddress: text !== '' || position !== null};
}

export function getAddressValues(
  {district = null}: FollowUp,
  address?: FollowUpAddress | null,
): AddressValues {
  return {district, text: address?.text ?? '', position: address?.position ?? null};
}

/** Returns who, besides the customer, may read the street address and position. */
export function findAddressReaderId({
  state,
  providerUserId,
}: Pick<FollowUp, 'state' | 'providerUserId'>): string | null {
  return state === 'Confirmed' ? providerUserId : null;
}
