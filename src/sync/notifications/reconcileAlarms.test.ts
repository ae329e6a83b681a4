import {HOUR_MS} from '@havali/domain';
import {FakePushService} from '../../../dev/FakePushService';
import {createFakeDevice} from '../../../dev/fakes/fakeDeviceState';
import {createFakeNotifier} from '../../../dev/fakes/fakeNotifier';
import {createUserFixture} from '../../../test/support/fixtures';
import {createFollowUpFixture} from '../../../test/support/followUpFixtures';
import {outboxStorage} from '../../services/storage';
import {updateSession} from '../../store/sessionStore';
import {Outbox} from '../outbox/Outbox';
import {reconcileAlarms} from './reconcileAlarms';

const USER = createUserFixture();
const FOLLOW_UP = createFollowUpFixture({state: 'Confirmed'});
const DUE_TIME = FOLLOW_UP.reminderDueAt;

async function createSyncWithAlarm() {
  jest.spyOn(Date, 'now').mockReturnValue(DUE_TIME - HOUR_MS);
  updateSession({userId: USER.id, user: USER});
  const pushService = new FakePushService();
  const sync = {
    services: {pushService, notifier: createFakeNotifier(createFakeDevice())},
    outbox: new Outbox(outboxStorage, jest.fn()),
  };
  await reconcileAlarms(sync, USER.id, [FOLLOW_UP], Date.now());
  return {sync, pushService};
}

afterEach(() => jest.restoreAllMocks());

it('sets an alarm whose text promises nothing', async () => {
  const {pushService} = await createSyncWithAlarm();

  expect(pushService.alarms).toMatchObject([{at: DUE_TIME, body: {title: 'در حال بررسی قرارها'}}]);
});

it('leaves an overdue alarm to fire while its reminder is not dispatched', async () => {
  const {sync, pushService} = await createSyncWithAlarm();

  await reconcileAlarms(sync, USER.id, [FOLLOW_UP], DUE_TIME + 1);

  expect(pushService.alarms).toMatchObject([{at: DUE_TIME}]);
});

it('sets an imminent alarm 2 s ahead', async () => {
  const {sync, pushService} = await createSyncWithAlarm();
  Date.now.mockReturnValue(DUE_TIME);

  await reconcileAlarms(sync, USER.id, [FOLLOW_UP], DUE_TIME - 1);

  expect(pushService.alarms).toMatchObject([{at: DUE_TIME + 2000}]);
});

it('holds no alarm for a user who has signed out in the meantime', async () => {
  const {sync, pushService} = await createSyncWithAlarm();
  updateSession({userId: null, user: null});

  await reconcileAlarms(sync, USER.id, [FOLLOW_UP], Date.now());

  expect(pushService.alarms).toEqual([]);
});
