import {HOUR_MS, MINUTE_MS} from '@havali/domain';
import fc from 'fast-check';
import {FakePushService} from '../../../dev/FakePushService';
import {createFollowUpFixture} from '../../../test/support/followUpFixtures';
import {reconcileAlarms} from './reconcileAlarms';

const NOW = Date.parse('2027-01-09T08:30Z');
const USER = {id: 'user-1', language: 'en', areNotificationsEnabled: true};

const ALARM_TITLES = {
  'Confirmed customerId': 'Job reminder',
  'Confirmed providerUserId': 'Job reminder',
  'Pending providerUserId': 'A request is waiting for your answer',
};

/** Moves the clock, then creates or changes one of four follow-ups. */
const stepArbitrary = fc.record({
  elapsedHourCount: fc.integer({min: 0, max: 6}),
  id: fc.constantFrom('follow-up-1', 'follow-up-2', 'follow-up-3', 'follow-up-4'),
  state: fc.constantFrom('Pending', 'Confirmed', 'Confirmed', 'Declined', 'Cancelled', 'Done'),
  partyField: fc.constantFrom('customerId', 'providerUserId'),
  hourOffset: fc.integer({min: 1, max: 48}),
  leadMinutes: fc.constantFrom(60, 180, 1440),
});

it('holds exactly the matching alarms after every change and clock move', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, {minLength: 10, maxLength: 30}), async steps => {
      const pushService = new FakePushService();
      const followUps = new Map();
      const modelAlarms = new Map();
      let now = NOW;
      for (const {elapsedHourCount, id, state, partyField, hourOffset, leadMinutes} of steps) {
        now += elapsedHourCount * HOUR_MS;
        pushService.fireDueAlarms(now);
        const scheduledAt = now + hourOffset * HOUR_MS;
        const fields = {id, state, scheduledAt, leadMinutes, [partyField]: USER.id};
        followUps.set(id, createFollowUpFixture(fields, now));
        const at = scheduledAt - leadMinutes * MINUTE_MS;
        modelAlarms.set(id, [id, at, ALARM_TITLES[`${state} ${partyField}`]]);

        await reconcileAlarms(pushService, [...followUps.values()], USER, now);

        expect(
          pushService.alarms.map(alarm => [alarm.followUpId, alarm.at, alarm.body.title]).sort(),
        ).toEqual(
          [...modelAlarms.values()].filter(([, time, title]) => title && time > now).sort(),
        );
      }
    }),
    {seed: 1405, numRuns: 100},
  );
});

it.each([
  ['Confirmed', 1],
  ['Cancelled', 0],
])(
  'for a %s job whose alarm the system has delayed, leaves %i alarms',
  async (state, expectedCount) => {
    const pushService = new FakePushService();
    const followUp = createFollowUpFixture({customerId: USER.id, state: 'Confirmed'});
    await reconcileAlarms(pushService, [followUp], USER, NOW);

    await reconcileAlarms(
      pushService,
      [{...followUp, state}],
      USER,
      Date.parse('2027-01-10T05:35Z'),
    );

    expect(pushService.alarms).toHaveLength(expectedCount);
  },
);

it('rewrites a pending alarm after a change of language', async () => {
  const pushService = new FakePushService();
  const followUp = createFollowUpFixture({customerId: USER.id, state: 'Confirmed'});
  await reconcileAlarms(pushService, [followUp], USER, NOW);

  await reconcileAlarms(pushService, [followUp], {...USER, language: 'fa'}, NOW);

  expect(pushService.alarms).toMatchObject([{body: {title: 'یادآوری قرار'}}]);
});
