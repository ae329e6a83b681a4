import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {MINUTE_MS, type CallableName} from '@havali/domain';
import {AGENDA_TASKS} from '../../functions/src/agenda';
import {FOLLOW_UP_TASKS} from '../../functions/src/followUps';
import {NOTIFICATION_TASKS} from '../../functions/src/notifications';
import {CALLABLES} from '../../functions/src/registry';
import {SmsRefusedError} from '../../functions/src/sms/SmsRefusedError';
import {
  CUSTOMER,
  CUSTOMER_PHONE,
  PROVIDER,
  PROVIDER_USER_PHONE,
  createContextWithParties,
} from '../support/followUpContext';
import type {TestContext} from '../support/testContext';
import {SimulatedPhone} from './SimulatedPhone';

const USER_IDS_BY_PHONE = {
  [CUSTOMER_PHONE]: CUSTOMER.userId,
  [PROVIDER_USER_PHONE]: PROVIDER.userId,
};

/** The real handlers and scheduled tasks, a gateway and any number of phones, on one simulated clock. */
export class Simulation {
  readonly phones: SimulatedPhone[] = [];
  /** Every delivered SMS, with its recipient's id and the server time. */
  readonly smsMessages = [];
  /** A gateway that is `timingOut` delivers the SMS but does not answer. */
  gatewayStatus: 'up' | 'refusing' | 'timingOut' = 'up';

  constructor(readonly context: TestContext) {
    context.smsSender.send = async message => {
      if (this.gatewayStatus === 'refusing') {
        throw new SmsRefusedError('gatewayStatus is refusing');
      }
      const hasTimedOut = this.gatewayStatus === 'timingOut';
      this.smsMessages.push({
        ...message,
        userId: USER_IDS_BY_PHONE[message.phone],
        at: this.now,
        hasTimedOut,
      });
      if (hasTimedOut) {
        throw new Error('gatewayStatus is timingOut');
      }
    };
  }

  get now() {
    return this.context.clock.now();
  }

  /** Adds a phone on which `ownerId` is signed in and the app is open. */
  async addPhone(ownerId: string, platform = 'android') {
    const phone = new SimulatedPhone(this.context, ownerId, platform);
    this.phones.push(phone);
    await this.waitUntilIdle();
    return phone;
  }

  async callFunction(caller, name: CallableName, input: object) {
    await CALLABLES[name](this.context, caller, input);
    await this.waitUntilIdle();
  }

  async updateDevice(phone: SimulatedPhone, state) {
    phone.updateDevice(state);
    await this.waitUntilIdle();
  }

  closeApps() {
    this.phones.forEach(phone => phone.updateDevice({isAppOpen: false}));
    return this.waitUntilIdle();
  }

  /** Sets the clock, fires the due alarms, and then runs the scheduled tasks. */
  async runMinute(time = this.now + MINUTE_MS) {
    this.context.clock.setTime(time);
    for (const phone of this.phones) {
      await phone.fireDueAlarms();
    }
    for (const tasks of [{...FOLLOW_UP_TASKS, ...AGENDA_TASKS}, NOTIFICATION_TASKS]) {
      await Promise.all(Object.values(tasks).map(task => task.run(this.context)));
    }
    await this.waitUntilIdle();
  }

  /** Runs `startTime` and each of the next `minuteCount` minutes. */
  async runMinutes(startTime: number, minuteCount: number) {
    for (let index = 0; index <= minuteCount; index++) {
      await this.runMinute(startTime + index * MINUTE_MS);
    }
  }

  /** Delivers responses and snapshots until no phone has anything left to do. */
  async waitUntilIdle() {
    do {
      await this.waitForRequests();
    } while (await this.deliverSnapshots());
  }

  private async waitForRequests() {
    let requests = [];
    do {
      await Promise.allSettled(requests);
      await yieldToEventLoop();
      requests = this.phones.flatMap(phone => [...phone.connection.pendingRequests]);
    } while (requests.length > 0);
  }

  /** Returns whether any listener had a change. */
  private async deliverSnapshots() {
    const phones = this.phones.filter(phone => phone.isListening);
    const updates = await Promise.all(phones.map(phone => phone.connection.readListenerUpdates()));
    phones.forEach((phone, index) => updates[index].forEach(update => phone.runAction(update)));
    return updates.flat().length > 0;
  }
}

/** Runs `runScenario` with CUSTOMER and PROVIDER registered. It fails if an app reports an error. */
export async function runSimulation(runScenario: (simulation: Simulation) => Promise<void>) {
  const simulation = new Simulation(await createContextWithParties());
  try {
    await runScenario(simulation);
  } finally {
    await simulation.closeApps();
  }
  expect(simulation.phones.flatMap(phone => phone.state.reportedErrors)).toEqual([]);
}
