import {insertFollowUp, readFollowUp} from '../../../test/support/followUpContext';
import {createTestContext} from '../../../test/support/testContext';
import {expireFollowUps} from './expireFollowUps';

describe('expireFollowUps', () => {
  it.each([
    ['Confirmed', '2027-01-11T06:29Z', {state: 'Confirmed', isUpcoming: true}],
    ['Confirmed', '2027-01-11T06:30Z', {state: 'Missed', isUpcoming: false}],
    ['Confirmed', '2027-02-11T06:30Z', {state: 'Missed', isUpcoming: false}],
    ['Pending', '2027-01-10T06:29Z', {state: 'Pending', isUpcoming: true}],
    ['Pending', '2027-01-10T06:30Z', {state: 'Pending', isUpcoming: false}],
    ['Pending', '2027-02-11T06:30Z', {state: 'Pending', isUpcoming: false}],
    ['Done', '2027-02-11T06:30Z', {state: 'Done', isUpcoming: false}],
  ] as const)('leaves a %s item at %s as %j', async (state, now, expectedFields) => {
    const context = createTestContext();
    await insertFollowUp(context, {state, scheduledAt: Date.parse('2027-01-10T06:30Z')});
    context.clock.setTime(Date.parse(now));

    await expireFollowUps(context);

    expect(await readFollowUp(context)).toMatchObject(expectedFields);
  });
});
