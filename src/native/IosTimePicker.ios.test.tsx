import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {renderComponent} from '../../test/app/renderComponent';
import {Sheet} from '../components/overlays/Sheet';
import {IosTimePicker} from './IosTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

async function renderPicker() {
  const callbacks = {onConfirm: jest.fn(), onDismiss: jest.fn()};
  renderComponent(<IosTimePicker minuteOfDay={630} {...callbacks} />, {language: 'fa'});
  await screen.findByRole('heading', {name: '۱۰:۳۰'});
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

  it('opens from inside another sheet', async () => {
    renderComponent(
      <Sheet isOpen title="Propose a time">
        <IosTimePicker minuteOfDay={630} />
      </Sheet>,
    );

    expect(await screen.findByRole('heading', {name: '10:30'})).toBeOnTheScreen();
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
