import {DAY_MS, MINUTE_MS} from '@havali/domain';
import {
  CUSTOMER,
  FOLLOW_UP_ID,
  FORM_VALUES,
  PROVIDER,
  PROVIDER_ID,
  REMINDER_TIME,
  createContextWithFollowUp,
  createContextWithParties,
  readFollowUp,
} from '../../../test/support/followUpContext';
import {insertProvider, insertUser} from '../../../test/support/insertFixtures';
import {
  GUEST_CALLER,
  TEST_START_TIME,
  createCaller,
  readNotificationKinds,
} from '../../../test/support/testContext';
import {blockCustomer} from '../moderation/blocks';
import {createFollowUp} from './createFollowUp';

const INPUT = {...FORM_VALUES, id: FOLLOW_UP_ID, providerId: PROVIDER_ID};

describe('createFollowUp', () => {
  it("stores a Pending follow-up with both parties' contact details", async () => {
    const context = await createContextWithParties();

    await createFollowUp(context, CUSTOMER, INPUT);

    expect(await readFollowUp(context)).toEqual({
      ...INPUT,
      customerId: 'customer-1',
      customerName: 'Maryam Sadeghi',
      customerPhone: '09351112233',
      providerUserId: 'provider-user-1',
      providerName: 'Reza Ahmadi',
      providerPhone: '09123456789',
      providerPhotoKey: 'profile/fixture',
      state: 'Pending',
      revision: 1,
      isTimeChanged: false,
      isUpcoming: true,
      reminderDueAt: REMINDER_TIME,
      createdAt: TEST_START_TIME,
      updatedAt: TEST_START_TIME,
    });
  });

  it('notifies the provider once for two concurrent calls with one id', async () => {
    const context = await createContextWithParties();

    await Promise.all([
      createFollowUp(context, CUSTOMER, INPUT),
      createFollowUp(context, CUSTOMER, INPUT),
    ]);

    expect(await readNotificationKinds(context, PROVIDER.userId)).toEqual(['followUpRequested']);
  });

  it('keeps a confirmation when a retry arrives after it', async () => {
    const context = await createContextWithFollowUp({state: 'Confirmed'});

    await createFollowUp(context, CUSTOMER, INPUT);

    expect(await readFollowUp(context)).toMatchObject({state: 'Confirmed', revision: 1});
  });

  it('applies values that were corrected before a retry', async () => {
    const context = await createContextWithFollowUp();

    await createFollowUp(context, CUSTOMER, {...INPUT, note: 'Second floor'});

    expect(await readFollowUp(context)).toMatchObject({note: 'Second floor', revision: 2});
  });

  it('applies a second correction after a second lost response', async () => {
    const context = await createContextWithFollowUp();
    await createFollowUp(context, CUSTOMER, {...INPUT, note: 'Second floor'});

    await createFollowUp(context, CUSTOMER, {...INPUT, note: 'Third floor'});

    expect(await readFollowUp(context)).toMatchObject({note: 'Third floor', revision: 3});
  });

  it('saves without a reminder when the reminder time has passed', async () => {
    const context = await createContextWithParties();
    const scheduledAt = TEST_START_TIME + 30 * MINUTE_MS;

    await createFollowUp(context, CUSTOMER, {...INPUT, scheduledAt});

    expect(await readFollowUp(context)).toMatchObject({scheduledAt, reminderDueAt: null});
  });

  it.each([
    ['a past time', 'timeInPast', CUSTOMER, {scheduledAt: TEST_START_TIME - 1}],
    ['day 91', 'timeTooFarAhead', CUSTOMER, {scheduledAt: TEST_START_TIME + 91 * DAY_MS}],
    ['an unknown provider', 'providerUnavailable', CUSTOMER, {providerId: 'unknown'}],
    ['an unlisted lead time', 'invalidInput', CUSTOMER, {leadMinutes: 5}],
    ["the caller's own profile", 'ownProfile', PROVIDER, {}],
    ['a guest', 'signInRequired', GUEST_CALLER, {}],
  ])('rejects %s with %s', async (_title, code, caller, overrides) => {
    const context = await createContextWithParties();

    const result = createFollowUp(context, caller, {...INPUT, ...overrides});

    await expect(result).rejects.toMatchObject({code});
  });

  it.each(['PendingVerification', 'Rejected', 'Suspended'] as const)(
    'rejects a %s provider',
    async status => {
      const context = await createContextWithParties();
      const provider = await insertProvider(context, {status});

      const result = createFollowUp(context, CUSTOMER, {...INPUT, providerId: provider.id});

      await expect(result).rejects.toMatchObject({code: 'providerUnavailable'});
    },
  );

  it('rejects a customer whom the provider has blocked', async () => {
    const context = await createContextWithFollowUp();
    await blockCustomer(context, PROVIDER, {followUpId: FOLLOW_UP_ID});

    const result = createFollowUp(context, CUSTOMER, {...INPUT, id: 'follow-up-2'});

    await expect(result).rejects.toMatchObject({code: 'blockedByProvider'});
  });

  it('rejects a customer without a displayName', async () => {
    const context = await createContextWithParties();
    const user = await insertUser(context, {displayName: null});

    const result = createFollowUp(context, createCaller(user.id), INPUT);

    await expect(result).rejects.toMatchObject({code: 'displayNameRequired'});
  });

  it("rejects the id of another customer's follow-up", async () => {
    const context = await createContextWithFollowUp({customerId: 'customer-2'});

    const result = createFollowUp(context, CUSTOMER, INPUT);

    await expect(result).rejects.toMatchObject({code: 'forbidden'});
  });

  it("rejects a customer's 21st change in an hour", async () => {
    const context = await createContextWithParties();
    for (let index = 0; index < 20; index++) {
      await createFollowUp(context, CUSTOMER, {...INPUT, note: `Correction ${index}`});
    }

    const result = createFollowUp(context, CUSTOMER, INPUT);

    await expect(result).rejects.toMatchObject({code: 'rateLimited'});
  });
});
