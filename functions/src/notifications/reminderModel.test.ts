import fc from 'fast-check';
import {CONDITION_ACTIONS, ITEM_ACTIONS, stepArbitrary} from '../../../test/reminders/modelActions';
import {ReminderModel} from '../../../test/reminders/ReminderModel';
import {runSimulation} from '../../../test/reminders/Simulation';
import {CUSTOMER, PROVIDER} from '../../../test/support/followUpContext';

jest.mock('firebase-functions/logger');
// A sequence compresses weeks of changes into two hours, so the rate limits are lifted.
jest.mock('./smsLimits');
jest.mock('../followUps/changeRateLimit', () => ({
  FOLLOW_UP_CHANGE_LIMIT: {name: 'followUpChange', maxCount: Infinity, windowMs: 1000},
}));

const STEP_COUNT = 30;
const sequenceArbitrary = fc.noBias(
  fc.array(stepArbitrary, {minLength: STEP_COUNT, maxLength: STEP_COUNT}),
);
const SEED_COUNT = Number(process.env.REMINDER_SEED_COUNT ?? 2);
const SEEDS = Array.from({length: SEED_COUNT}, (_, index) => index + 1);

async function applyStep(model: ReminderModel, step) {
  await ITEM_ACTIONS[step.itemActionName].applyAction(model, step);
  for (const [index, phone] of model.simulation.phones.entries()) {
    for (const isAppOpen of step.openStates[index]) {
      await model.simulation.updateDevice(phone, {isAppOpen});
    }
  }
  await CONDITION_ACTIONS[step.conditionActionName].applyAction(model, step);
  await model.simulation.waitUntilIdle();
  model.checkInvariants();
  for (let index = 0; index < step.elapsedMinuteCount; index++) {
    await model.simulation.runMinute();
    model.checkInvariants();
  }
}

describe.each(['android', 'ios'])('on %s', platform => {
  it.each(SEEDS)('no reminder is missing, outdated or repeated with seed %i', seed =>
    runSimulation(async simulation => {
      const model = new ReminderModel(simulation);
      for (const {userId} of [CUSTOMER, PROVIDER, PROVIDER]) {
        await simulation.addPhone(userId, platform);
      }

      for (const step of fc.sample(sequenceArbitrary, {seed, numRuns: 1}).flat()) {
        await applyStep(model, step);
      }

      expect(model.dueReminders).not.toEqual([]);
      expect(model.violations).toEqual([]);
    }),
  );
});
