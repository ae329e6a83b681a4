import {formatTime} from '@havali/domain';
import {
  CUSTOMER,
  FOLLOW_UP_ID,
  FORM_VALUES,
  PROVIDER,
  PROVIDER_ID,
} from '../support/followUpContext';
import type {SimulatedPhone} from './SimulatedPhone';
import {runSimulation, type Simulation} from './Simulation';

/** Valid for every follow-up callable, until the first edit. */
export const FOLLOW_UP_INPUT = {
  ...FORM_VALUES,
  id: FOLLOW_UP_ID,
  providerId: PROVIDER_ID,
  revision: 1,
};

interface Scenario {
  simulation: Simulation;
  customerPhone: SimulatedPhone;
  providerPhone: SimulatedPhone;
}

/** Starts with both apps open and a Confirmed follow-up for tomorrow at 10:00, with a 1-hour lead. */
export function runWithConfirmedFollowUp(
  runScenario: (scenario: Scenario) => Promise<void>,
  platform = 'android',
) {
  return runSimulation(async simulation => {
    const customerPhone = await simulation.addPhone(CUSTOMER.userId, platform);
    const providerPhone = await simulation.addPhone(PROVIDER.userId, platform);
    await simulation.callFunction(CUSTOMER, 'createFollowUp', FOLLOW_UP_INPUT);
    await simulation.callFunction(PROVIDER, 'confirmFollowUp', FOLLOW_UP_INPUT);
    for (const phone of simulation.phones) {
      phone.alerts.splice(0);
      phone.updateDevice({notifications: []});
    }
    await runScenario({simulation, customerPhone, providerPhone});
  });
}

/** Returns the phone's alerts and then its owner's SMS, each after the Tehran time of its arrival. */
export function listReceived({smsMessages}: Simulation, {alerts, ownerId}: SimulatedPhone) {
  return [...alerts, ...smsMessages.filter(({userId}) => userId === ownerId)].map(
    ({at, title, text}) => `${formatTime(at, 'en')} ${title ?? text}`,
  );
}
