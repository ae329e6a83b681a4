import {randomUUID} from 'node:crypto';
import {deriveFollowUpFields, type FollowUp} from '@havali/domain';

/** Saturday 9 January 2027, 12:00 in Tehran. */
const CREATED_AT = Date.parse('2027-01-09T08:30Z');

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
