import {randomUUID} from 'node:crypto';
import {
  HOUR_MS,
  deriveFollowUpFields,
  type FollowUp,
  type FollowUpDisplayState,
} from '@havali/domain';

/** Saturday 9 January 2027, 12:00 in Tehran. */
const CREATED_AT = Date.parse('2027-01-09T08:30Z');

export const ADDRESS_VALUES = {
  district: {cityId: 'tehran', id: 'vanak'},
  text: '13th Street, No. 8',
  position: {lat: 35.7575, lng: 51.41},
};

/** Overrides that give the fixture each display state at its default creation time. */
export const FOLLOW_UP_FIELDS_BY_DISPLAY_STATE: Record<FollowUpDisplayState, Partial<FollowUp>> = {
  Pending: {state: 'Pending'},
  NotAnswered: {state: 'Pending', scheduledAt: CREATED_AT - HOUR_MS},
  Confirmed: {state: 'Confirmed'},
  TimeChanged: {state: 'Confirmed', isTimeChanged: true},
  AwaitingDone: {state: 'Confirmed', scheduledAt: CREATED_AT - HOUR_MS},
  Missed: {state: 'Confirmed', scheduledAt: CREATED_AT - 25 * HOUR_MS},
  Declined: {state: 'Declined'},
  Cancelled: {state: 'Cancelled'},
  Done: {state: 'Done'},
};

/** The expected actions by display state and role, for the domain and the callables alike. */
export const ALLOWED_ACTION_CASES = [
  ['Pending', 'customer', ['edit', 'cancel']],
  ['Pending', 'provider', ['confirm', 'decline', 'cancel']],
  ['NotAnswered', 'customer', ['edit', 'cancel']],
  ['NotAnswered', 'provider', ['decline', 'cancel']],
  ['Confirmed', 'customer', ['markDone', 'edit', 'cancel']],
  ['Confirmed', 'provider', ['cancel']],
  ['TimeChanged', 'customer', ['markDone', 'edit', 'cancel']],
  ['TimeChanged', 'provider', ['acknowledgeTimeChange', 'cancel']],
  ['AwaitingDone', 'customer', ['markDone', 'edit', 'cancel']],
  ['AwaitingDone', 'provider', ['cancel']],
  ['Declined', 'customer', []],
  ['Declined', 'provider', []],
  ['Cancelled', 'customer', []],
  ['Cancelled', 'provider', []],
  ['Done', 'customer', []],
  ['Done', 'provider', []],
  ['Missed', 'customer', []],
  ['Missed', 'provider', []],
] as const;

/**
 * Returns a Pending follow-up for 10 January 2027, 10:00 in Tehran, with a lead of 1 hour. Derived
 * fields that `overrides` omits are computed at `now`.
 */
export function createFollowUpFixture(
  overrides: Partial<FollowUp> = {},
  now = CREATED_AT,
): FollowUp {
  const followUp = deriveFollowUpFields(
    {
      id: randomUUID(),
      customerId: randomUUID(),
      customerName: 'Maryam Sadeghi',
      customerPhone: '09351112233',
      providerId: randomUUID(),
      providerUserId: randomUUID(),
      providerName: 'Reza Ahmadi',
      providerPhone: '09123456789',
      providerPhotoKey: 'profile/fixture',
      title: 'Fix the kitchen faucet',
      note: '',
      scheduledAt: Date.parse('2027-01-10T06:30Z'),
      leadMinutes: 60,
      state: 'Pending',
      revision: 1,
      isTimeChanged: false,
      createdAt: now,
      updatedAt: now,
      ...overrides,
    },
    now,
  );
  return {...followUp, ...overrides};
}
