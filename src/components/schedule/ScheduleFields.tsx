import {
  MINUTE_MS,
  convertToTehranTime,
  formatTime,
  getTehranDayStart,
  type EpochMs,
  type ScheduleErrorCode,
} from '@havali/domain';
import type {ReactElement} from 'react';
import {FieldError} from '../forms/FieldError';
import {Icon} from '../art/Icon';
import {Column, Row} from '../layout/Layout';
import {Sheet} from '../overlays/Sheet';
import {Text} from '../text/Text';
import {TextLink} from '../controls/TextLink';
import {Touchable} from '../controls/Touchable';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useLocale} from '../../hooks/useLocale';
import {useTimePicker} from '../../hooks/useSystem';
import {describeMonth, isPhoneInOtherZone} from '../../i18n/describeSchedule';
import {MAX_PINNED_FONT_SCALE, RADIUS, SIZE, SPACE, createThemedStyles} from '../../theme';
import {DayStrip} from './DayStrip';
import {MonthPicker} from './MonthPicker';

interface ScheduleFieldProps {
  scheduledAt: EpochMs;
  onChange: (scheduledAt: EpochMs) => void;
}

/** Changes the day of `scheduledAt` and keeps its time. */
function DayField({scheduledAt, onChange}: ScheduleFieldProps): ReactElement {
  const {t, language} = useLocale();
  const styles = useStyles();
  const monthSheet = useDisclosure();
  const selectedDay = getTehranDayStart(scheduledAt);
  const month = describeMonth(language, selectedDay);

  function selectDay(day: EpochMs): void {
    monthSheet.onClose();
    onChange(day + (scheduledAt - selectedDay));
  }

  return (
    <Column>
      <Row style={styles.labelRow}>
        <Text variant="label" weight="bold">
          {t('followUpForm.day')}
        </Text>
        <TextLink
          icon="calendar-month-outline"
          label={month}
          aria-label={t('followUpForm.openMonth', {month})}
          onPress={monthSheet.onOpen}
        />
      </Row>
      <DayStrip selectedDay={selectedDay} onSelect={selectDay} />
      <Sheet {...monthSheet} title={t('followUpForm.chooseDay')}>
        <MonthPicker selectedDay={selectedDay} onSelect={selectDay} />
      </Sheet>
    </Column>
  );
}

/** Changes the time of `scheduledAt` and keeps its day. */
function TimeField({
  scheduledAt,
  errorMessage,
  onChange,
}: ScheduleFieldProps & {errorMessage?: string}): ReactElement {
  const {t, language} = useLocale();
  const TimePicker = useTimePicker();
  const styles = useStyles();
  const picker = useDisclosure();
  const time = formatTime(scheduledAt, language);

  function selectTime(minuteOfDay: number): void {
    picker.onClose();
    onChange(getTehranDayStart(scheduledAt) + minuteOfDay * MINUTE_MS);
  }

  return (
    <Column gap="sm">
      <Text variant="label" weight="bold">
        {t('followUpForm.time')}
      </Text>
      <Touchable
        aria-label={t('followUpForm.changeTime', {time})}
        onPress={picker.onOpen}
        style={[styles.timeButton, Boolean(errorMessage) && styles.invalid]}>
        <Icon name="clock-outline" color="textSecondary" />
        <Text weight="bold" style={styles.time}>
          {time}
        </Text>
        {isPhoneInOtherZone(scheduledAt) && (
          <Text variant="label" color="textSecondary" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {t('followUps.tehranTime')}
          </Text>
        )}
      </Touchable>
      <FieldError message={errorMessage} />
      {picker.isOpen && (
        <TimePicker
          minuteOfDay={convertToTehranTime(scheduledAt).minuteOfDay}
          onConfirm={selectTime}
          onDismiss={picker.onClose}
        />
      )}
    </Column>
  );
}

export function ScheduleFields({
  errorCode,
  ...fieldProps
}: ScheduleFieldProps & {errorCode: ScheduleErrorCode | null}): ReactElement {
  const {t} = useLocale();
  return (
    <>
      <DayField {...fieldProps} />
      <TimeField {...fieldProps} errorMessage={errorCode ? t(`errors.${errorCode}`) : undefined} />
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  labelRow: {justifyContent: 'space-between', marginTop: -SPACE.sm},
  timeButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalid: {borderColor: colors.danger},
  time: {flexGrow: 1, flexShrink: 0},
}));
