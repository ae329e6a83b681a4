/** Seeded accounts. They sign in like any other: the code arrives in the dev SMS inbox. */
export const TEST_LOGINS = {
  customer: {userId: 'seed-customer', phone: '09120000001', label: 'Customer'},
  provider: {userId: 'seed-provider', phone: '09120000002', label: 'Verified provider'},
  pendingProvider: {userId: 'seed-pending', phone: '09120000003', label: 'Pending provider'},
  rejectedProvider: {userId: 'seed-rejected', phone: '09120000004', label: 'Rejected provider'},
  suspendedProvider: {userId: 'seed-suspended', phone: '09120000005', label: 'Suspended provider'},
  admin: {userId: 'seed-admin', phone: '09120000009', label: 'Admin'},
};

export type TestLogin = (typeof TEST_LOGINS)[keyof typeof TEST_LOGINS];

/** Returns the id of the provider profile that one of the provider logins owns. */
export function getTestProviderId({userId}: Pick<TestLogin, 'userId'>): string {
  return `${userId}-profile`;
}
