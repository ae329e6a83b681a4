import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import type {TimePickerProps} from '../services/device';
import {convertToMinuteOfDay, convertToPickerDate, PICKER_OPTIONS} from './pickerTime';

/** The library's component resets the open dialog whenever a callback prop changes identity. */
export function AndroidTimePicker({minuteOfDay, onConfirm, onDismiss}: TimePickerProps): null {
  const handleConfirm = useEffectEvent(onConfirm);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...PICKER_OPTIONS,
      value: convertToPickerDate(minuteOfDay),
      is24Hour: true,
      onValueChange: (_event, date) => handleConfirm(convertToMinuteOfDay(date)),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(PICKER_OPTIONS.mode);
    };
  }, [minuteOfDay]);

  return null;
}
