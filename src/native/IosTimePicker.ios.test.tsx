import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {fireEvent, render, screen, userEvent} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {i18n} from '../i18n';
import {IosTimePicker} from './IosTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

async function renderPicker() {
  const callbacks = {onConfirm: jest.fn(), onDismiss: jest.fn()};
  render(
    <I18nextProvider i18n={i18n}>
      <GestureHandlerRootView>
        <BottomSheetModalProvider>
          <IosTimePicker minuteOfDay={630} {...callbacks} />
        </BottomSheetModalProvider>
      </GestureHandlerRootView>
    </I18nextProvider>,
  );
  await screen.findByRole('heading', {name: '۱۰:۳۰'}, {timeout: 30_000});
  return {...callbacks, nativePicker: screen.UNSAFE_getByType('DateTimePicker')};
}

describe('IosTimePicker', () => {
  it('shows minuteOfDay in UTC with Persian digits', async () => {
    const {nativePicker} = await renderPicker();

    expect(nativePicker.props).toMatchObject({
      locale: 'fa_IR',
      timeZoneName: 'UTC',
      value: new Date('2000-01-01T10:30Z'),
    });
  });

  it('confirms the selected time on Save', async () => {
    const {nativePicker, onConfirm} = await renderPicker();
    fireEvent(nativePicker, 'valueChange', {}, new Date('2000-01-01T14:45Z'));

    await userEvent.press(screen.getByRole('button', {name: 'ذخیره'}));

    expect(onConfirm.mock.calls).toEqual([[885]]);
  });

  it('dismisses without confirming on Close', async () => {
    const {onConfirm, onDismiss} = await renderPicker();

    await userEvent.press(screen.getByRole('button', {name: 'بستن'}));

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
