import {MINUTE_MS} from '@havali/domain';
import {insertUser} from '../../../test/support/insertFixtures';
import {readListedNames} from '../../../test/support/listingIndex';
import {requestFollowUp} from '../../../test/support/populatedAccount';
import {OWNER_CALLER, createReviewContext} from '../../../test/support/reviews';
import {serializeDatabase} from '../../../test/support/serializeDatabase';
import {createCaller, readNotificationKinds} from '../../../test/support/testContext';
import {CALLABLES, SCHEDULED_TASKS} from '../registry';
import {runScheduledTask} from '../system/taskRuns';
import {deleteAccount, resumeDeletions} from './deleteAccount';

jest.mock('firebase-functions/logger');

describe('an interrupted deletion', () => {
  let context;
  let customer;

  beforeEach(async () => {
    context = await createReviewContext();
    customer = createCaller((await insertUser(context)).id);
    await requestFollowUp(context, customer);
    const {fileKey} = await CALLABLES.createUpload(context, OWNER_CALLER, {kind: 'identity'});
    context.objectStorage.fileKeys.add(fileKey);
  });

  async function interruptDeletion(dependencyName, methodName) {
    jest.spyOn(context[dependencyName], methodName).mockImplementationOnce(() => {
      throw new Error('Injected fault');
    });
    await deleteAccount(context, OWNER_CALLER, {});
  }

  it('has already unlisted the provider', async () => {
    await interruptDeletion('pushSender', 'send');

    expect(await readListedNames(context)).toEqual([]);
  });

  it('is not resumed after one minute', async () => {
    await interruptDeletion('objectStorage', 'deleteObject');
    context.clock.advanceBy(MINUTE_MS);

    await resumeDeletions(context);

    expect(context.objectStorage.fileKeys.size).toBe(1);
  });

  it.each([
    ['pushSender', 'send'],
    ['auth', 'deleteUser'],
    ['objectStorage', 'deleteObject'],
  ])('is finished by resumeDeletions after %s.%s failed', async (dependencyName, methodName) => {
    await interruptDeletion(dependencyName, methodName);
    context.clock.advanceBy(2 * MINUTE_MS);

    await resumeDeletions(context);

    expect(await serializeDatabase(context)).not.toContain(OWNER_CALLER.userId);
    expect(context.objectStorage.fileKeys.size).toBe(0);
  });

  it('notifies the other party once when the first cancellation failed', async () => {
    await interruptDeletion('pushSender', 'send');
    context.clock.advanceBy(2 * MINUTE_MS);

    await resumeDeletions(context);

    expect(await readNotificationKinds(context, customer.userId)).toEqual(['followUpCancelled']);
  });

  it('notifies the other party once when two runs overlap', async () => {
    await interruptDeletion('pushSender', 'send');
    context.clock.advanceBy(2 * MINUTE_MS);

    await Promise.all([resumeDeletions(context), resumeDeletions(context)]);

    expect(await readNotificationKinds(context, customer.userId)).toEqual(['followUpCancelled']);
  });

  it('makes the run of resumeDeletions unsuccessful while it keeps failing', async () => {
    jest.spyOn(context.objectStorage, 'deleteObject').mockRejectedValue(new Error('Access denied'));
    await deleteAccount(context, OWNER_CALLER, {});
    context.clock.advanceBy(2 * MINUTE_MS);

    const run = await runScheduledTask(context, 'resumeDeletions', SCHEDULED_TASKS.resumeDeletions);

    expect(run.isSuccessful).toBe(false);
  });
});
