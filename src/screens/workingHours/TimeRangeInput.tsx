import {END_OF_DAY_MINUTE, formatMinuteOfDay, type DailyHours} from '@havali/domain';
import {useState, type ReactElement} from 'react';
import {Row} from '../../components/layout/Layout';
import {Tile} from '../../components/provider/Tile';
import {Text} from '../../components/text/Text';
import {useLocale} from '../../hooks/useLocale';
import {useTimePicker} from '../../hooks/useSystem';

interface TimeTileProps {
  label: string;
  time: string;
  onPress: () => void;
}

function TimeTile({label, time, onPress}: TimeTileProps): ReactElement {
  return (
    <Tile
      aria-label={`${label}, ${time}`}
      leading={
        <Text variant="display" color="primary">
          {time}
        </Text>
      }
      title={label}
      onPress={onPress}
    />
  );
}

interface TimeRangeInputProps {
  hours: DailyHours;
  onChange: (hours: DailyHours) => void;
}

export function TimeRangeInput({hours, onChange}: TimeRangeInputProps): ReactElement {
  const {t, language} = useLocale();
  const TimePicker = useTimePicker();
  const [editedField, setEditedField] = useState<keyof DailyHours | null>(null);

  function applyTime(field: keyof DailyHours, minuteOfDay: number): void {
    const closesAtMidnight = field === 'closesAt' && minuteOfDay === 0;
    onChange({...hours, [field]: closesAtMidnight ? END_OF_DAY_MINUTE : minuteOfDay});
    setEditedField(null);
  }

  return (
    <>
      <Row wrap gap="sm">
        <TimeTile
          label={t('workingHours.opensAt')}
          time={formatMinuteOfDay(hours.opensAt, language)}
          onPress={() => setEditedField('opensAt')}
        />
        <TimeTile
          label={t(
            hours.closesAt < hours.opensAt ? 'workingHours.closesNextDay' : 'workingHours.closesAt',
          )}
          time={formatMinuteOfDay(hours.closesAt, language)}
          onPress={() => setEditedField('closesAt')}
        />
      </Row>
      {editedField && (
        <TimePicker
          minuteOfDay={hours[editedField] % END_OF_DAY_MINUTE}
          onConfirm={minuteOfDay => applyTime(editedField, minuteOfDay)}
          onDismiss={() => setEditedField(null)}
        />
      )}
    </>
  );
}
