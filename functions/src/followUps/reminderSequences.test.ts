import {MINUTE_MS, getLocalNotificationId, listExpectedAlarms} from '@havali/domain';
import fc from 'fast-check';
import {
  CUSTOMER,
  FORM_VALUES,
  PROVIDER,
  PROVIDER_ID,
  createContextWithParties,
} from '../../../test/support/followUpContext';
import {readDocuments, type TestContext} from '../../../test/support/testContext';
import {getNotifications} from '../notifications/collection';
import {createFollowUp} from './createFollowUp';
import {dispatchReminders} from './dispatchReminders';
import {editFollowUp} from './editFollowUp';
import {expireFollowUps} from './expireFollowUps';
import {cancelFollowUp, confirmFollowUp} from './transitions';

const stepArbitrary = fc.record({
  action: fc.constantFrom('create', 'reschedule', 'editNote', 'confirm', 'cancel'),
  itemIndex: fc.nat(),
  leadMinutes: fc.constantFrom(60, 180, 1440),
  // A negative value gives a reminder time that has already passed.
  minutesUntilReminder: fc.integer({min: -20, max: 150}),
  // Below the shortest lead time, so that no sweep is later than scheduledAt.
  elapsedMinutes: fc.integer({min: 0, max: 59}),
});
const sequenceArbitrary = fc.noBias(fc.array(stepArbitrary, {minLength: 15, maxLength: 25}));

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

interface OpenItem {
  id: string;
  revision: number;
  scheduledAt: number;
  leadMinutes: number;
  isConfirmed: boolean;
}

/** Drives the callables, and tracks the expected reminders without the domain's code. */
class ReminderModel {
  readonly dueReminders: string[] = [];
  private openItems: OpenItem[] = [];
  private createdCount = 0;

  constructor(private readonly context: TestContext) {}

  async applyStep(step: Step) {
    await this.applyAction(step);
    const startTime = this.context.clock.now();
    const endTime = startTime + step.elapsedMinutes * MINUTE_MS;
    this.dueReminders.push(...this.listReminders(startTime, endTime));
    this.openItems = this.openItems.filter(item => item.scheduledAt > endTime);
    this.context.clock.setTime(endTime);
    await dispatchReminders(this.context);
    await expireFollowUps(this.context);
  }

  listReminders(startTime: number, endTime: number) {
    return this.openItems
      .map(item => ({...item, at: item.scheduledAt - item.leadMinutes * MINUTE_MS}))
      .filter(({at}) => at > startTime && at <= endTime)
      .flatMap(({id, at, isConfirmed}) =>
        isConfirmed
          ? [
              `${CUSTOMER.userId} followUpReminder reminder-${id}-${at}`,
              `${PROVIDER.userId} followUpReminder reminder-${id}-${at}`,
            ]
          : [`${PROVIDER.userId} followUpNudge reminder-${id}-${at}`],
      )
      .sort();
  }

  private async applyAction({action, itemIndex, leadMinutes, minutesUntilReminder}: Step) {
    const {context} = this;
    const scheduledAt = context.clock.now() + (minutesUntilReminder + leadMinutes) * MINUTE_MS;
    if (action === 'create' || this.openItems.length === 0) {
      const input = {
        ...FORM_VALUES,
        id: `follow-up-${this.createdCount++}`,
        scheduledAt,
        leadMinutes,
      };
      this.openItems.push({...input, revision: 1, isConfirmed: false});
      return createFollowUp(context, CUSTOMER, {...input, providerId: PROVIDER_ID});
    }
    const item = this.openItems[itemIndex % this.openItems.length];
    switch (action) {
      case 'reschedule':
        return this.editItem(Object.assign(item, {scheduledAt, leadMinutes}));
      case 'editNote':
        return this.editItem(item);
      case 'confirm':
        item.isConfirmed = true;
        return confirmFollowUp(context, PROVIDER, item);
      case 'cancel':
        this.openItems = this.openItems.filter(openItem => openItem !== item);
        return cancelFollowUp(context, CUSTOMER, item);
    }
  }

  private async editItem(item: OpenItem) {
    const note = `Edit of revision ${item.revision}`;
    await editFollowUp(this.context, CUSTOMER, {...FORM_VALUES, ...item, note});
    item.revision += 1;
  }
}

async function readSentReminders({firestore}: TestContext) {
  const query = getNotifications(firestore).where('kind', 'in', [
    'followUpReminder',
    'followUpNudge',
  ]);
  return (await readDocuments(query))
    .map(reminder => `${reminder.recipientId} ${reminder.kind} ${getLocalNotificationId(reminder)}`)
    .sort();
}

async function readSyncedAlarms({collections, clock}: TestContext) {
  const followUps = await readDocuments(collections.followUps.where('isUpcoming', '==', true));
  return [CUSTOMER, PROVIDER]
    .flatMap(({userId}) =>
      listExpectedAlarms(followUps, {id: userId, areNotificationsEnabled: true}, clock.now()).map(
        alarm => `${userId} ${alarm.content.kind} ${alarm.id}`,
      ),
    )
    .sort();
}

describe('random sequences of follow-up changes and clock moves', () => {
  it('send exactly one reminder or nudge at each current reminder time', async () => {
    const property = fc.asyncProperty(sequenceArbitrary, async steps => {
      const context = await createContextWithParties();
      const model = new ReminderModel(context);

      for (const step of steps) {
        await model.applyStep(step);

        expect(await readSentReminders(context)).toEqual(model.dueReminders.sort());
      }
    });

    await fc.assert(property, {seed: 1405, numRuns: 8, endOnFailure: true});
  });

  it('leave a synced phone with exactly the matching alarms after every step', async () => {
    const property = fc.asyncProperty(sequenceArbitrary, async steps => {
      const context = await createContextWithParties();
      const model = new ReminderModel(context);

      for (const step of steps) {
        await model.applyStep(step);

        const expectedAlarms = model.listReminders(context.clock.now(), Infinity);
        expect(await readSyncedAlarms(context)).toEqual(expectedAlarms);
      }
    });

    await fc.assert(property, {seed: 1406, numRuns: 5, endOnFailure: true});
  });
});
