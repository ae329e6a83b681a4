import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import {AndroidTimePicker} from './AndroidTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

function createPicker(props = {}) {
  return (
    <AndroidTimePicker minuteOfDay={630} onConfirm={jest.fn()} onDismiss={jest.fn()} {...props} />
  );
}

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('AndroidTimePicker', () => {
  it('opens at minuteOfDay in UTC', () => {
    render(createPicker());

    expect(getDialogOptions()).toMatchObject({
      timeZoneName: 'UTC',
      value: new Date('2000-01-01T10:30Z'),
    });
  });

  it.each([
    ['00:00', 0],
    ['14:45', 885],
    ['23:59', 1439],
  ])('confirms %s as minute %i', (time, expectedMinute) => {
    const onConfirm = jest.fn();
    render(createPicker({onConfirm}));

    getDialogOptions().onValueChange({}, new Date(`2000-01-01T${time}Z`));

    expect(onConfirm).toHaveBeenCalledWith(expectedMinute);
  });

  it('calls onDismiss when the user cancels', () => {
    const onDismiss = jest.fn();
    render(createPicker({onDismiss}));

    getDialogOptions().onDismiss();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the dialog when the callbacks change', () => {
    render(createPicker());

    screen.rerender(createPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', () => {
    render(createPicker());

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});
