import {AppError, MINUTE_MS, SECOND_MS} from '@havali/domain';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  PHONE,
  launchOnProfile,
  launchWithRegisteredPhone,
  readLatestCode,
  signInBySms,
  submitPhone,
} from '../../../test/app/account';
import {failNextRequest, failRequests} from '../../../test/app/interceptRequest';
import {renderComponent} from '../../../test/app/renderComponent';
import {fillField, pressControl} from '../../../test/app/testApp';
import {SignInScreen} from './SignInScreen';

async function launchOnSignIn() {
  const app = await launchWithRegisteredPhone();
  await pressControl('Profile', 'tab');
  await pressControl('Sign in');
  return app;
}

function renderSignIn(requestCode = () => ({resendAfterMs: 60_000}), params = {}) {
  renderComponent(<SignInScreen route={{params}} />, {callables: {requestCode}});
}

async function renderCodeStep() {
  renderSignIn();
  await fillField('Mobile number', PHONE);
  await pressControl('Send code');
  await screen.findByText('Enter the code');
}

function fillWrongCode(code: string) {
  return fillField(
    'Verification code',
    code.replace(/\d/, digit => String(9 - Number(digit))),
  );
}

function findProfileHeading(name = 'Maryam Sadeghi') {
  return screen.findByRole('heading', {name});
}

describe('number step', () => {
  it('sends the code to a number typed in Persian digits', async () => {
    const app = await launchOnSignIn();

    await submitPhone(app, '+۹۸ ۹۳۵ ۱۲۳ ۴۵۶۷');

    expect((await app.backend.readSmsMessages()).at(-1).phone).toBe('09351234567');
  });

  it('translates a field error when the language changes', async () => {
    renderSignIn();
    await pressControl('Send code');
    await screen.findByText('This is required');

    await pressControl('فارسی');

    expect(await screen.findByText('این قسمت را کامل کنید')).toBeOnTheScreen();
  });

  it('names the expected format for a landline', async () => {
    renderSignIn();
    await fillField('Mobile number', '02123456789');

    await pressControl('Send code');

    expect(
      await screen.findByText('Enter an 11-digit mobile number in the form 09XXXXXXXXX'),
    ).toBeOnTheScreen();
  });

  it('says why the next screen needs an account', () => {
    renderSignIn(undefined, {nextRoute: {name: 'WriteReview'}});

    expect(screen.getByText(/^Confirm your number to write a review/)).toBeOnTheScreen();
  });

  it.each([
    ['an unreachable server', new TypeError('Network request failed')],
    ['a server error', new AppError('serverError', 'Refused by the test')],
  ])('retries with the entered number after %s', async (_description, error) => {
    renderSignIn(jest.fn(() => ({resendAfterMs: 60_000})).mockRejectedValueOnce(error));
    await fillField('Mobile number', PHONE);
    await pressControl('Send code');

    await pressControl('Retry');

    expect(await screen.findByText(/Sent to .0912\s345\s6789/)).toBeOnTheScreen();
  });

  it('ignores the return key while a request is pending', async () => {
    let sendResponse;
    const requestCode = jest.fn(() => new Promise(resolve => (sendResponse = resolve)));
    renderSignIn(requestCode);
    await fillField('Mobile number', PHONE);
    await pressControl('Send code');
    await waitFor(() => expect(screen.getByRole('button', {name: 'Send code'})).toBeBusy());

    await act(async () => fireEvent(screen.getByLabelText('Mobile number'), 'submitEditing'));

    sendResponse({resendAfterMs: 60_000});
    await screen.findByText('Enter the code');
    expect(requestCode).toHaveBeenCalledTimes(1);
  });
});

describe('code step', () => {
  it('returns to the previous screen after a correct code', async () => {
    const app = await launchOnSignIn();

    await signInBySms(app);

    expect(await findProfileHeading()).toBeOnTheScreen();
  });

  it('keeps the number for editing', async () => {
    await renderCodeStep();

    await pressControl('Edit number');

    expect(await screen.findByLabelText('Mobile number')).toHaveDisplayValue('09123456789');
  });

  it('counts down the attempts until the fifth wrong code locks sign-in', async () => {
    const code = await submitPhone(await launchOnSignIn());
    for (const attempts of ['4 attempts', '3 attempts', '2 attempts', '1 attempt']) {
      await fillWrongCode(code);
      await screen.findByText(`Wrong code. ${attempts} left.`);
    }

    await fillWrongCode(code);

    expect(
      await screen.findByText(/^This number is locked .* Try again in 10 minutes/),
    ).toBeOnTheScreen();
  });

  it('reports an expired code', async () => {
    const app = await launchOnSignIn();
    const code = await submitPhone(app);
    await app.backend.setServerTime(Date.now() + 2 * MINUTE_MS);

    await fillField('Verification code', code);

    expect(
      await screen.findByText('This code has expired or was already used. Request a new one.'),
    ).toBeOnTheScreen();
  });

  it('names the morning when registration is paused, which lasts until 03:30', async () => {
    renderSignIn(() => ({resendAfterMs: 60_000, warning: 'registrationPaused'}));
    await fillField('Mobile number', PHONE);

    await pressControl('Send code');

    expect(await screen.findByText(/try tomorrow morning\.$/)).toBeOnTheScreen();
  });

  it('shows a countdown instead of the resend button', async () => {
    await renderCodeStep();

    expect(screen.getByText(/^Resend in \d+ seconds$/)).toBeOnTheScreen();
    expect(screen.queryByText('Send a new code')).toBeNull();
  });

  it('signs in with a code resent after the countdown', async () => {
    const app = await launchOnSignIn();
    const firstSentAt = Date.now();
    await app.backend.setServerTime(firstSentAt);
    await app.backend.callAsUser(null, 'requestCode', {phone: PHONE});
    await app.backend.setServerTime(firstSentAt + 59 * SECOND_MS);
    await submitPhone(app);
    await app.backend.setServerTime(firstSentAt + 2 * MINUTE_MS);
    await pressControl('Send a new code');
    await screen.findByText(/^Resend in/);

    await fillField('Verification code', await readLatestCode(app));

    expect(await findProfileHeading()).toBeOnTheScreen();
  });

  it('signs in on Retry after the response of verifyCode is lost', async () => {
    const app = await launchOnSignIn();
    const restoreNetwork = failRequests('verifyCode', {isHandledByServer: true});
    await signInBySms(app);
    await screen.findByText('Retry');
    restoreNetwork();

    await pressControl('Retry');

    expect(await findProfileHeading()).toBeOnTheScreen();
  });

  it.each(['verifyCode', 'signInWithCustomToken'])(
    'signs in on Retry after %s fails once',
    async requestName => {
      const app = await launchOnSignIn();
      failNextRequest(requestName);
      await signInBySms(app);

      await pressControl('Retry');

      expect(await findProfileHeading()).toBeOnTheScreen();
    },
  );
});

describe('name step', () => {
  it('stores the name of a new user', async () => {
    const app = await launchOnSignIn();
    await fillField('Verification code', await submitPhone(app, '09350000000'));
    await fillField('Your name', ' Sara Karimi ');

    await pressControl('Continue');

    expect(await findProfileHeading('Sara Karimi')).toBeOnTheScreen();
  });

  it('is the first step for an account without a name', async () => {
    await launchOnProfile({displayName: null});

    await pressControl('Become a specialist');

    expect(await screen.findByText('What is your name?')).toBeOnTheScreen();
  });
});
