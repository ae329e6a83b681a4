import {randomUUID} from 'node:crypto';
import {CALLABLES} from '../../functions/src/registry';
import {createAdminRunner} from '../../test/support/adminCommands';
import {insertProvider, insertUser} from '../../test/support/insertFixtures';
import {createCaller, createTestContext} from '../../test/support/testContext';

async function requestCitiesAsNewUser(context, cityNames) {
  const caller = createCaller((await insertUser(context)).id);
  for (const requestedCity of cityNames) {
    await CALLABLES.sendSupportMessage(context, caller, {
      id: randomUUID(),
      text: 'Add it',
      requestedCity,
    });
  }
}

async function insertCalledProvider(context, overrides, callerCountsByDay) {
  const {id} = await insertProvider(context, overrides);
  await context.collections.callStatistics.doc(id).set({callerCountsByDay});
}

it('counts each user once per city, whatever the spelling', async () => {
  const context = createTestContext();
  await requestCitiesAsNewUser(context, ['خرم‌آباد', 'خرم اباد', 'قم']);
  await requestCitiesAsNewUser(context, ['خرم آباد']);
  const runAsAdmin = await createAdminRunner(context);

  expect((await runAsAdmin('demand')).slice(2, 4)).toEqual([
    ['2', 'خرم آباد'],
    ['1', 'قم'],
  ]);
});

it('orders skills by Verified providers per call of the last 30 days', async () => {
  const context = createTestContext();
  await insertCalledProvider(
    context,
    {categoryIds: ['faucet-installation', 'drain-unblocking']},
    {'2027-01-08': 8},
  );
  await insertCalledProvider(context, {}, {'2027-01-09': 1, '2026-11-01': 50});
  await insertCalledProvider(context, {status: 'Suspended'}, {});
  const runAsAdmin = await createAdminRunner(context);

  expect((await runAsAdmin('demand')).slice(-2)).toEqual([
    ['tehran', 'drain-unblocking', '1', '4.0', '0.25'],
    ['tehran', 'faucet-installation', '2', '5.0', '0.40'],
  ]);
});
