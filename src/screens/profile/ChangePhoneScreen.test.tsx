import {AppError} from '@havali/domain';
import {screen} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {fillField, pressControl} from '../../../test/app/testApp';
import {createUserFixture} from '../../../test/support/fixtures';
import {ChangePhoneScreen} from './ChangePhoneScreen';

function renderScreen(changePhone = jest.fn()) {
  const requestCode = jest.fn(() => ({resendAfterMs: 60_000}));
  renderComponent(<ChangePhoneScreen />, {
    user: createUserFixture({phone: '09123456789'}),
    callables: {requestCode, changePhone},
  });
  return {requestCode};
}

async function submitNewPhone(phone = '09350001122') {
  await fillField('New mobile number', phone);
  await pressControl('Send code');
}

it('sends no code to the current number', async () => {
  const {requestCode} = renderScreen();

  await submitNewPhone('+98 912 345 6789');

  expect(await screen.findByText('This is already your number')).toBeOnTheScreen();
  expect(requestCode).not.toHaveBeenCalled();
});

it('explains a number that already has an account', async () => {
  renderScreen(jest.fn().mockRejectedValue(new AppError('phoneInUse', 'Refused by the test')));
  await submitNewPhone();

  await fillField('Verification code', '123456');

  expect(await screen.findByText(/^This number already has a Havali account/)).toBeOnTheScreen();
});

it('repeats the same attempt on Retry after no response', async () => {
  const changePhone = jest.fn().mockRejectedValueOnce(new TypeError('Network request failed'));
  renderScreen(changePhone);
  await submitNewPhone();
  await fillField('Verification code', '123456');
  await screen.findByText(/^We could not confirm/);

  await pressControl('Retry');

  expect(await screen.findByText('Your number has changed')).toBeOnTheScreen();
  expect(changePhone.mock.calls[1]).toEqual(changePhone.mock.calls[0]);
});
