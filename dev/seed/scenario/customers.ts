import {DAY_MS, type EpochMs, type User} from '@havali/domain';
import {TEST_LOGINS} from '../../testLogins';
import {createUser} from '../users';
import type {ScenarioProviders} from './providers';

/** Maryam is the customer test login; the others have follow-ups with the provider test login. */
export type ScenarioCustomers = Record<'maryam' | 'sara' | 'amir', User>;

export function createScenarioCustomers(
  {verified, cleaner}: ScenarioProviders,
  now: EpochMs,
): ScenarioCustomers {
  const {userId, phone} = TEST_LOGINS.customer;
  const createdAt = now - 120 * DAY_MS;
  return {
    maryam: createUser({
      id: userId,
      phone,
      displayName: 'مریم صادقی',
      savedProviderIds: [verified.id, cleaner.id],
      createdAt,
    }),
    sara: createUser({id: 'seed-sara', phone: '09120000021', displayName: 'سارا مرادی', createdAt}),
    amir: createUser({id: 'seed-amir', phone: '09120000022', displayName: 'امیر نوری', createdAt}),
  };
}
