import {createUserFixture} from '../../../test/support/fixtures';
import {createFollowUpFixture} from '../../../test/support/followUpFixtures';
import {insertUser} from '../../../test/support/insertFixtures';
import {OWNER_CALLER, PROVIDER_ID, createReviewContext} from '../../../test/support/reviews';
import {TEST_START_TIME, createCaller, readDocuments} from '../../../test/support/testContext';
import {blockCustomer, getBlocks, isCustomerBlocked, unblockCustomer} from './blocks';

const INPUT = {followUpId: 'follow-up-1'};

let context;
let customer;

beforeEach(async () => {
  context = await createReviewContext();
  customer = await insertUser(context, {id: 'customer-1'});
  await context.collections.followUps.doc(INPUT.followUpId).set(
    createFollowUpFixture({
      id: INPUT.followUpId,
      customerId: customer.id,
      customerName: 'Sara Moradi',
      providerId: PROVIDER_ID,
      providerUserId: OWNER_CALLER.userId,
    }),
  );
});

function isBlocked(providerId, user) {
  return context.firestore.runTransaction(transaction =>
    isCustomerBlocked(context, transaction, providerId, user),
  );
}

async function createBlock() {
  await blockCustomer(context, OWNER_CALLER, INPUT);
  const [{id}] = await readDocuments(getBlocks(context));
  return id;
}

describe('blockCustomer', () => {
  it('blocks the customer of the follow-up', async () => {
    await blockCustomer(context, OWNER_CALLER, INPUT);

    expect(await isBlocked(PROVIDER_ID, customer)).toBe(true);
  });

  it('does not block the customer for another provider', async () => {
    await blockCustomer(context, OWNER_CALLER, INPUT);

    expect(await isBlocked('provider-2', customer)).toBe(false);
  });

  it('does not block another customer', async () => {
    await blockCustomer(context, OWNER_CALLER, INPUT);

    expect(await isBlocked(PROVIDER_ID, createUserFixture())).toBe(false);
  });

  it("stores one block with the customer's name when called twice", async () => {
    await blockCustomer(context, OWNER_CALLER, INPUT);

    await blockCustomer(context, OWNER_CALLER, INPUT);

    expect(await readDocuments(getBlocks(context))).toEqual([
      {
        id: expect.any(String),
        providerUserId: 'owner-1',
        customerId: 'customer-1',
        customerName: 'Sara Moradi',
        createdAt: TEST_START_TIME,
      },
    ]);
  });

  it('rejects a caller who is not the provider of the follow-up', async () => {
    await expect(blockCustomer(context, createCaller(customer.id), INPUT)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

describe('unblockCustomer', () => {
  it('removes the block', async () => {
    const blockId = await createBlock();

    await unblockCustomer(context, OWNER_CALLER, {blockId});

    expect(await isBlocked(PROVIDER_ID, customer)).toBe(false);
  });

  it('succeeds when the block does not exist', async () => {
    await expect(
      unblockCustomer(context, OWNER_CALLER, {blockId: 'unknown'}),
    ).resolves.toBeUndefined();
  });

  it('rejects the blocked customer', async () => {
    const blockId = await createBlock();

    await expect(
      unblockCustomer(context, createCaller(customer.id), {blockId}),
    ).rejects.toMatchObject({code: 'forbidden'});
  });
});
