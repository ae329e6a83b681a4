import {formatMinuteOfDay, type Language} from '@havali/domain';
import DateTimePicker from '@react-native-community/datetimepicker';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../components/controls/Button';
import {Sheet} from '../components/overlays/Sheet';
import {useLocale} from '../hooks/useLocale';
import type {TimePickerProps} from '../services/device';
import {useTheme} from '../theme';
import {convertToMinuteOfDay, convertToPickerDate, PICKER_OPTIONS} from './pickerTime';

// Both locales use the 24-hour clock, as the rest of the app does.
const PICKER_LOCALES: Record<Language, string> = {fa: 'fa_IR', en: 'en_GB'};

/** iOS supplies only the wheels, so a sheet adds the confirm and dismiss actions. */
export function IosTimePicker({minuteOfDay, onConfirm, onDismiss}: TimePickerProps): ReactElement {
  const {t, language} = useLocale();
  const {scheme} = useTheme();
  const [selectedMinute, setSelectedMinute] = useState(minuteOfDay);

  return (
    <Sheet
      isOpen
      hasDraggableContent
      title={formatMinuteOfDay(selectedMinute, language)}
      onClose={onDismiss}>
      <DateTimePicker
        {...PICKER_OPTIONS}
        display="spinner"
        locale={PICKER_LOCALES[language]}
        themeVariant={scheme}
        value={convertToPickerDate(selectedMinute)}
        onValueChange={(_event, date) => setSelectedMinute(convertToMinuteOfDay(date))}
        style={styles.picker}
      />
      <Button label={t('common.save')} onPress={() => onConfirm(selectedMinute)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({picker: {alignSelf: 'center'}});
