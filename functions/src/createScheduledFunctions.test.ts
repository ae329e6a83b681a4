import {TEST_START_TIME, createTestContext} from '../../test/support/testContext';
import {createScheduledFunctions} from './createScheduledFunctions';
import {readTaskRuns} from './system/taskRuns';

jest.mock('firebase-functions/logger');

const schedule = 'every 5 minutes';

describe('createScheduledFunctions', () => {
  it("records a task's last run", async () => {
    const context = createTestContext();
    const tasks = {sweep: {schedule, run: async () => context.clock.advanceBy(250)}};

    await createScheduledFunctions(context, tasks).tasksEvery5Minutes.run();

    expect(await readTaskRuns(context)).toEqual({
      sweep: {startedAt: TEST_START_TIME, finishedAt: TEST_START_TIME + 250, isSuccessful: true},
    });
  });

  it('finishes the other tasks of a function before it reports a failure', async () => {
    const context = createTestContext();
    const tasks = {
      failing: {schedule, run: () => Promise.reject(new Error('The query failed'))},
      succeeding: {schedule, run: async () => {}},
    };

    await expect(createScheduledFunctions(context, tasks).tasksEvery5Minutes.run()).rejects.toThrow(
      'A task with schedule "every 5 minutes" failed',
    );

    expect(await readTaskRuns(context)).toMatchObject({
      failing: {isSuccessful: false},
      succeeding: {isSuccessful: true},
    });
  });
});
