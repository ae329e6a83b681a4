// To cover a new feature, add an action that calls it and tells the model what it means for reminders.
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@havali/domain';
import fc from 'fast-check';
import {
  AGENDA_ENTRY_VALUES,
  CUSTOMER,
  FORM_VALUES,
  PROVIDER,
  PROVIDER_ID,
} from '../support/followUpContext';
import type {ModelItem, ReminderModel} from './ReminderModel';

const MAX_ITEM_COUNT = 3;

function createSchedule(model: ReminderModel, {leadMinutes, minutesUntilDue}) {
  const usedTimes = [...model.items, ...model.dueReminders].map(({scheduledAt}) => scheduledAt);
  let scheduledAt = model.simulation.now + (leadMinutes + minutesUntilDue) * MINUTE_MS;
  while (usedTimes.includes(scheduledAt)) {
    scheduledAt += MINUTE_MS;
  }
  return {scheduledAt, leadMinutes};
}

async function createItem(model: ReminderModel, step, recurrence = null) {
  const item = {...createSchedule(model, step), id: step.id, revision: 1, recipientIds: []};
  model.items.push(item);
  model.scheduleReminder(item);
  const input = {...FORM_VALUES, ...item, providerId: PROVIDER_ID, recurrence};
  await model.simulation.callFunction(CUSTOMER, 'createFollowUp', input);
  return item;
}

function confirmItem(model: ReminderModel, item: ModelItem) {
  if (item.recipientIds.length === 0) {
    item.recipientIds = [CUSTOMER.userId, PROVIDER.userId];
    model.scheduleReminder(item);
  }
  return model.simulation.callFunction(PROVIDER, 'confirmFollowUp', item);
}

async function editItem(model: ReminderModel, item: ModelItem, changes: Partial<ModelItem>) {
  if (Object.entries(changes).some(([name, value]) => item[name] !== value)) {
    model.scheduleReminder(Object.assign(item, changes));
  }
  if (item.isAgendaEntry) {
    return saveAgendaItem(model, item);
  }
  const note = `Edit of revision ${item.revision}`;
  await model.simulation.callFunction(CUSTOMER, 'editFollowUp', {...FORM_VALUES, ...item, note});
  item.revision += 1;
}

function saveAgendaItem({simulation}: ReminderModel, item: ModelItem) {
  return simulation.callFunction(PROVIDER, 'saveAgendaEntry', {...AGENDA_ENTRY_VALUES, ...item});
}

function closeItem(model: ReminderModel, item: ModelItem, caller, callableName) {
  model.closeItem(item);
  return model.simulation.callFunction(caller, callableName, item);
}

function cancelItem(model: ReminderModel, item: ModelItem, {caller}) {
  return item.isAgendaEntry
    ? closeItem(model, item, PROVIDER, 'deleteAgendaEntry')
    : closeItem(model, item, caller, 'cancelFollowUp');
}

async function enforceItemLimit(model: ReminderModel, step) {
  if (model.items.length >= MAX_ITEM_COUNT) {
    await cancelItem(model, model.items[0], step);
  }
}

/**
 * Confirms a weekly series whose first visit passes, is skipped or ends the series. It then advances
 * the clock by a week, to just before the second visit's reminder.
 */
async function runSeries(model: ReminderModel, step) {
  const {simulation} = model;
  await enforceItemLimit(model, step);
  const visit = await createItem(model, step, {intervalDayCount: 7, visitCount: 2});
  await confirmItem(model, visit);
  const isSeriesEnd = step.firstVisitOutcome === 'endsSeries';
  if (step.firstVisitOutcome !== 'passes') {
    await closeItem(model, Object.assign(visit, {isSeriesEnd}), step.caller, 'cancelFollowUp');
  }

  const scheduledAt = visit.scheduledAt + 7 * DAY_MS;
  for (const time of [visit.scheduledAt, scheduledAt - (visit.leadMinutes + 1) * MINUTE_MS]) {
    await simulation.runMinute(time);
    model.checkInvariants();
  }
  [...model.items].forEach(passedItem => model.closeItem(passedItem));
  if (!isSeriesEnd) {
    const {followUps} = simulation.context.collections;
    const [{id}] = (await followUps.where('scheduledAt', '==', scheduledAt).get()).docs;
    const nextVisit = {...visit, id, scheduledAt};
    model.items.push(nextVisit);
    model.scheduleReminder(nextVisit);
  }
}

async function proposeTime(model: ReminderModel, item: ModelItem, step) {
  const {simulation} = model;
  const {scheduledAt: proposedTime} = createSchedule(model, {...step, ...item});
  await simulation.callFunction(PROVIDER, 'proposeFollowUpTime', {...item, proposedTime});
  if (step.isUsualCase) {
    item.scheduledAt = proposedTime;
    item.revision += 1;
    item.recipientIds = [CUSTOMER.userId, PROVIDER.userId];
    model.scheduleReminder(item);
    await simulation.callFunction(CUSTOMER, 'acceptProposedTime', {...item, proposedTime});
  }
}

/** The action does nothing while no eligible item's time is ahead. */
function defineItemAction(weight: number, applyToItem, isEligible = (_item: ModelItem) => true) {
  async function applyAction(model: ReminderModel, step) {
    const items = model.items
      .filter(({scheduledAt}) => scheduledAt > model.simulation.now)
      .filter(isEligible);
    if (items.length > 0) {
      await applyToItem(model, items[step.index % items.length], step);
    }
  }
  return {weight, applyAction};
}

function defineFollowUpAction(weight: number, applyToItem) {
  return defineItemAction(weight, applyToItem, item => !item.isAgendaEntry);
}

function definePhoneAction(weight: number, applyToPhone) {
  async function applyAction({simulation}: ReminderModel, step) {
    await applyToPhone(simulation.phones[step.index % simulation.phones.length], step, simulation);
  }
  return {weight, applyAction};
}

export const ITEM_ACTIONS = {
  request: {
    weight: 6,
    async applyAction(model: ReminderModel, step) {
      await enforceItemLimit(model, step);
      const item = await createItem(model, step);
      if (step.isUsualCase) {
        await confirmItem(model, item);
      }
    },
  },
  addAgendaEntry: {
    weight: 3,
    async applyAction(model: ReminderModel, step) {
      await enforceItemLimit(model, step);
      const item = {
        ...createSchedule(model, step),
        id: step.id,
        recipientIds: [PROVIDER.userId],
        isAgendaEntry: true,
      };
      model.items.push(item);
      model.scheduleReminder(item);
      await saveAgendaItem(model, item);
    },
  },
  runSeries: {weight: 2, applyAction: runSeries},
  propose: defineFollowUpAction(3, proposeTime),
  confirm: defineFollowUpAction(2, confirmItem),
  move: defineItemAction(3, (model, item, step) =>
    editItem(model, item, createSchedule(model, step)),
  ),
  editLead: defineItemAction(1, (model, item, {leadMinutes}) =>
    editItem(model, item, {leadMinutes}),
  ),
  editNote: defineItemAction(2, (model, item) => editItem(model, item, {})),
  cancel: defineItemAction(2, cancelItem),
  markDone: defineFollowUpAction(1, async (model, item) => {
    await confirmItem(model, item);
    await closeItem(model, item, CUSTOMER, 'markFollowUpDone');
  }),
};

export const CONDITION_ACTIONS = {
  restorePhone: definePhoneAction(5, async (phone, _step, simulation) => {
    phone.changeSystemSettings({notificationPermission: 'granted'});
    await simulation.updateDevice(phone, {isAppOpen: true, isOnline: true});
    phone.signIn();
  }),
  setConnection: definePhoneAction(3, (phone, step) =>
    phone.updateDevice({isOnline: step.isUsualCase}),
  ),
  setSession: definePhoneAction(2, async (phone, step, simulation) => {
    await simulation.updateDevice(phone, {isAppOpen: true});
    await (step.isUsualCase ? phone.signIn() : phone.signOut());
  }),
  setClock: definePhoneAction(2, (phone, {clockErrorMs}) =>
    phone.changeSystemSettings({clockErrorMs}),
  ),
  setPermission: definePhoneAction(2, (phone, step) =>
    phone.changeSystemSettings({notificationPermission: step.isUsualCase ? 'granted' : 'blocked'}),
  ),
  dropAlarms: definePhoneAction(1, phone => phone.updateDevice({alarms: []})),
  delayAlarms: definePhoneAction(1, (phone, {alarmDelayMs}) =>
    Object.assign(phone, {alarmDelayMs}),
  ),
  loseAcknowledgement: definePhoneAction(1, phone =>
    Object.assign(phone, {losesNextAcknowledgement: true}),
  ),

  setGateway: {
    weight: 3,
    applyAction: ({simulation}: ReminderModel, {gatewayStatus}) =>
      Object.assign(simulation, {gatewayStatus}),
  },
  setToggle: {
    weight: 1,
    applyAction(model: ReminderModel, {caller: {userId}, isUsualCase}) {
      model.togglesByUserId[userId] = isUsualCase;
      const {users} = model.simulation.context.collections;
      return users.doc(userId).update({areNotificationsEnabled: isUsualCase});
    },
  },
};

function createNameArbitrary(actions: object) {
  return fc.oneof(
    ...Object.entries(actions).map(([name, {weight}]) => ({weight, arbitrary: fc.constant(name)})),
  );
}

/** A step has one action of each group. Each action reads the fields that it needs. */
export const stepArbitrary = fc.record({
  itemActionName: createNameArbitrary(ITEM_ACTIONS),
  conditionActionName: createNameArbitrary(CONDITION_ACTIONS),
  /** By phone, the values that `isAppOpen` takes in turn after the item action. */
  openStates: fc.array(fc.constantFrom([true, false], [true, false], [false], [true]), {
    minLength: 3,
    maxLength: 3,
  }),
  id: fc.uuid(),
  index: fc.nat(),
  caller: fc.constantFrom(CUSTOMER, PROVIDER),
  firstVisitOutcome: fc.constantFrom('passes', 'isSkipped', 'endsSeries'),
  /** Confirmed, accepted, online, signed in, permitted or switched on. */
  isUsualCase: fc.constantFrom(true, true, false),
  leadMinutes: fc.constantFrom(60, 180, 1440),
  /** A value below 1 gives a reminder time that has already passed. */
  minutesUntilDue: fc.integer({min: -1, max: 7}),
  clockErrorMs: fc.constantFrom(0, -HOUR_MS, -3 * MINUTE_MS, 3 * MINUTE_MS, 12 * HOUR_MS),
  alarmDelayMs: fc.constantFrom(0, MINUTE_MS, 4 * MINUTE_MS),
  gatewayStatus: fc.constantFrom('up', 'up', 'refusing', 'timingOut'),
  elapsedMinuteCount: fc.integer({min: 0, max: 7}),
});
