import {insertUser} from '../../../test/support/insertFixtures';
import {createCaller, createTestContext} from '../../../test/support/testContext';
import {CALLABLES} from '../registry';
import {ADMIN_CALLABLES} from '.';

const ADMIN_CALLABLE_NAMES = [
  ...Object.keys(ADMIN_CALLABLES),
  'closeReport',
  'closeSupportThread',
  'listPublicContent',
  'listReports',
  'listSupportMessages',
  'listSupportThreads',
  'reassignPhone',
  'removeContent',
  'replyToSupportThread',
  'setReviewHidden',
];

it('requires the admin claim for exactly the admin callables', async () => {
  const context = createTestContext();
  const caller = createCaller((await insertUser(context)).id);
  const names = Object.keys(CALLABLES);

  // No schema accepts null, so no handler runs.
  const results = await Promise.allSettled(
    names.map(name => CALLABLES[name](context, caller, null)),
  );

  const forbiddenNames = names.filter((_, index) => results[index].reason.code === 'forbidden');
  expect(forbiddenNames.sort()).toEqual(ADMIN_CALLABLE_NAMES.sort());
});
