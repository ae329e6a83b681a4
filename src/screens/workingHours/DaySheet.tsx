import {getWeekdayName, type WorkingHours} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button';
import {Chip} from '../../components/controls/Chip';
import {FieldError} from '../../components/forms/FieldError';
import {Row} from '../../components/layout/Layout';
import {Sheet} from '../../components/overlays/Sheet';
import {useLocale} from '../../hooks/useLocale';
import {TimeRangeInput} from './TimeRangeInput';
import {
  DAY_MODES,
  DEFAULT_HOURS_BY_MODE,
  fillWeek,
  getDayMode,
  replaceDay,
  type DayMode,
} from './weeklyHours';

interface DaySheetProps {
  week: WorkingHours;
  weekdayIndex: number;
  errorMessage: string | undefined;
  onChange: (week: WorkingHours) => void;
  onClose: () => void;
}

/** Edits one day of `week`. Each change applies at once, so dismissing the sheet loses nothing. */
export function DaySheet({
  week,
  weekdayIndex,
  errorMessage,
  onChange,
  onClose,
}: DaySheetProps): ReactElement {
  const {t, language} = useLocale();
  const hours = week[weekdayIndex];
  const selectedMode = getDayMode(hours);

  function selectMode(mode: DayMode): void {
    if (mode !== selectedMode) {
      onChange(replaceDay(week, weekdayIndex, DEFAULT_HOURS_BY_MODE[mode]));
    }
  }

  function copyToAllDays(): void {
    onChange(fillWeek(hours));
    onClose();
  }

  return (
    <Sheet isOpen title={getWeekdayName(weekdayIndex, language)} onClose={onClose}>
      <Row wrap gap="sm" role="radiogroup">
        {DAY_MODES.map(mode => (
          <Chip
            key={mode}
            role="radio"
            label={t(`workingHours.dayModes.${mode}`)}
            isSelected={mode === selectedMode}
            onPress={() => selectMode(mode)}
            style={styles.chip}
          />
        ))}
      </Row>
      {hours && selectedMode === 'timeRange' && (
        <TimeRangeInput
          hours={hours}
          onChange={nextHours => onChange(replaceDay(week, weekdayIndex, nextHours))}
        />
      )}
      <FieldError message={errorMessage} />
      <Button
        variant="secondary"
        icon="content-copy"
        label={t('workingHours.copyToAllDays')}
        disabled={errorMessage !== undefined}
        onPress={copyToAllDays}
      />
      <Button label={t('workingHours.done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({chip: {flexGrow: 1}});
