import {END_OF_DAY_MINUTE, formatMinuteOfDay, type DailyHours} from '@havali/domain';
import {useState, type ReactElement} from 'react';
import {ListCard} from '../../components/layout/Card';
import {ListRow} from '../../components/layout/ListRow';
import {useLocale} from '../../hooks/useLocale';
import {useTimePicker} from '../../hooks/useSystem';

interface TimeRangeInputProps {
  hours: DailyHours;
  onChange: (hours: DailyHours) => void;
}

export function TimeRangeInput({hours, onChange}: TimeRangeInputProps): ReactElement {
  const {t, language} = useLocale();
  const TimePicker = useTimePicker();
  const [editedField, setEditedField] = useState<keyof DailyHours | null>(null);
  const closingTime = formatMinuteOfDay(hours.closesAt, language);

  function applyTime(field: keyof DailyHours, minuteOfDay: number): void {
    const closesAtMidnight = field === 'closesAt' && minuteOfDay === 0;
    onChange({...hours, [field]: closesAtMidnight ? END_OF_DAY_MINUTE : minuteOfDay});
    setEditedField(null);
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="weather-sunset-up"
          title={t('workingHours.opensAt')}
          subtitle={formatMinuteOfDay(hours.opensAt, language)}
          onPress={() => setEditedField('opensAt')}
        />
        <ListRow
          icon="weather-night"
          title={t('workingHours.closesAt')}
          subtitle={
            hours.closesAt < hours.opensAt
              ? t('workingHours.nextDay', {time: closingTime})
              : closingTime
          }
          onPress={() => setEditedField('closesAt')}
        />
      </ListCard>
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
