import {screen, within} from '@testing-library/react-native';
import {
  CUSTOMER_ID,
  FOLLOW_UP_ID,
  PROVIDER_USER_ID,
  createAppWithFollowUps,
  getTehranHour,
  launchOnFollowUp,
  pressMenuCommand,
} from '../../../test/app/followUps';
import {dropNextResponse} from '../../../test/app/interceptRequest';
import {expectStoredDocuments, pressControl} from '../../../test/app/testApp';
import {updateSession} from '../../store/sessionStore';

it.each([
  ['Declined', PROVIDER_USER_ID, 'Pending', 'Decline request', 'Yes, decline'],
  ['Cancelled', CUSTOMER_ID, 'Pending', 'Cancel job', 'Yes, cancel it'],
  ['Done', CUSTOMER_ID, 'Confirmed', 'Mark done', 'Yes, it is done'],
])('stores %s after a confirmation', async (expectedState, userId, state, label, confirmLabel) => {
  const app = await launchOnFollowUp(userId, {state});

  await pressMenuCommand(label);
  await pressControl(confirmLabel);

  await expectStoredDocuments(app, 'followUps', [{state: expectedState}]);
});

it('shows the server’s refusal in the confirmation', async () => {
  const app = await launchOnFollowUp(CUSTOMER_ID, {state: 'Confirmed'});
  await app.backend.setServerTime(getTehranHour(3, 10));

  await pressMenuCommand('Cancel job');
  await pressControl('Yes, cancel it');

  expect(
    await within(screen.getByLabelText('Cancel this job?')).findByText(/no longer possible/),
  ).toBeOnTheScreen();
});

describe('while a dialog is open', () => {
  function moveAsCustomer(app) {
    return app.backend.callAsUser(CUSTOMER_ID, 'editFollowUp', {
      id: FOLLOW_UP_ID,
      revision: 1,
      title: 'Boiler',
      note: '',
      scheduledAt: getTehranHour(3, 16),
      leadMinutes: 60,
    });
  }

  it.each([
    ['Decline', 'Yes, decline'],
    ['Other time', 'Send proposal'],
  ])('closes "%s" when the customer edits the follow-up', async (label, submitLabel) => {
    const app = await launchOnFollowUp(PROVIDER_USER_ID);
    await pressControl(label);
    await screen.findByText(submitLabel);

    await moveAsCustomer(app);

    expect(await screen.findByText(/^This follow-up has just changed/)).toBeOnTheScreen();
    expect(screen.queryByText(submitLabel)).toBeNull();
  });

  it('closes the cancellation when the provider cancels first', async () => {
    const app = await launchOnFollowUp(CUSTOMER_ID, {state: 'Confirmed'});
    await pressMenuCommand('Cancel job');

    await app.backend.callAsUser(PROVIDER_USER_ID, 'cancelFollowUp', {id: FOLLOW_UP_ID});

    expect(await screen.findByText(/^This follow-up has just changed/)).toBeOnTheScreen();
  });

  it('closes the confirmation of a skip when a block ends the series', async () => {
    const series = {
      id: FOLLOW_UP_ID,
      intervalDayCount: 7,
      visitCount: 4,
      visitNumber: 1,
      nextVisitDueAt: getTehranHour(1, 10),
    };
    const app = await launchOnFollowUp(CUSTOMER_ID, {state: 'Confirmed', series});
    await pressMenuCommand('Skip this visit');

    await app.backend.callAsUser(PROVIDER_USER_ID, 'blockCustomer', {followUpId: FOLLOW_UP_ID});

    expect(await screen.findByText(/^This follow-up has just changed/)).toBeOnTheScreen();
  });

  it('stays open when the listener reports its own command before the response', async () => {
    await launchOnFollowUp(CUSTOMER_ID, {state: 'Confirmed'});
    dropNextResponse('cancelFollowUp');
    await pressMenuCommand('Cancel job');

    await pressControl('Yes, cancel it');
    await screen.findByText('You cancelled this job.', {includeHiddenElements: true});

    expect(screen.getByText('Yes, cancel it')).toBeOnTheScreen();
  });
});

it('acknowledges a changed time', async () => {
  const app = await launchOnFollowUp(PROVIDER_USER_ID, {
    state: 'Confirmed',
    isTimeChanged: true,
    revision: 2,
  });

  await pressControl('Confirm');

  await expectStoredDocuments(app, 'followUps', [{isTimeChanged: false}]);
});

it('blocks the customer after a confirmation', async () => {
  const app = await launchOnFollowUp(PROVIDER_USER_ID);

  await pressMenuCommand('Block customer');
  await pressControl('Yes, block');

  await expectStoredDocuments(app, 'blocks', [{customerId: CUSTOMER_ID}]);
});

it('shows another account’s follow-up as not available', async () => {
  const app = await createAppWithFollowUps([{customerId: 'other-customer'}]);
  await app.launchSignedIn(CUSTOMER_ID);

  await app.updateDevice({pendingLinkUrl: 'havali://follow-up/follow-up-1'});

  expect(await screen.findByText('This follow-up is not available')).toBeOnTheScreen();
});

it('explains a follow-up that the provider’s account deletion removed', async () => {
  const app = await createAppWithFollowUps([{state: 'Confirmed'}]);
  await app.backend.callAsUser(PROVIDER_USER_ID, 'deleteAccount', {});
  await app.launchSignedIn(CUSTOMER_ID);

  await app.updateDevice({pendingLinkUrl: 'havali://follow-up/follow-up-1'});

  expect(await screen.findByText('The specialist deleted their account')).toBeOnTheScreen();
});

it('opens offline from the cached list after a cold start', async () => {
  const app = await createAppWithFollowUps([{note: 'Third bell'}]);
  await app.launchSignedIn(CUSTOMER_ID);
  await screen.findByText('Fix the kitchen faucet');

  await app.restartApp({isOnline: false, pendingNotificationUrl: 'havali://follow-up/follow-up-1'});

  expect(await screen.findByText('Third bell')).toBeOnTheScreen();
});

it.each([false, true])(
  'leads from a declined request to the list of its skill when isProviderMode is %s',
  async isProviderMode => {
    const app = await createAppWithFollowUps([
      {state: 'Declined', categoryId: 'plumbing', customerId: 'other-provider-user'},
    ]);
    await app.backend.insertProvider({userId: 'other-provider-user'});
    await app.launchSignedIn('other-provider-user');
    updateSession({isProviderMode});
    await app.updateDevice({pendingLinkUrl: 'havali://follow-up/follow-up-1'});

    await pressControl('Find someone else');

    expect(await screen.findByRole('heading', {name: 'Plumbing'})).toBeOnTheScreen();
  },
);
