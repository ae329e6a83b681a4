import {
  MAX_SCHEDULE_AHEAD_DAY_COUNT,
  createMonthGrid,
  getTehranDayStart,
  isDaySchedulable,
} from '@havali/domain';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from '../controls/IconButton';
import {Column, Row} from '../layout/Layout';
import {Text} from '../text/Text';
import {useLocale} from '../../hooks/useLocale';
import {describeMonth} from '../../i18n/describeSchedule';
import {useNow} from '../../store/clockStore';
import {DayButton, MAX_DAY_FONT_SCALE, type DaySelection} from './DayButton';

export function MonthPicker(selection: DaySelection): ReactElement {
  const {t, language} = useLocale();
  const now = useNow();
  const today = getTehranDayStart(now);
  const [visibleDay, setVisibleDay] = useState(Math.max(selection.selectedDay, today));
  const {monthStart, nextMonthStart, weeks} = createMonthGrid(visibleDay, language);
  const previousMonthEnd = getTehranDayStart(monthStart, -1);
  return (
    <Column gap="sm">
      <Row>
        <IconButton
          variant="surface"
          icon="chevron-left"
          label={t('followUpForm.previousMonth')}
          disabled={!isDaySchedulable(previousMonthEnd, now)}
          onPress={() => setVisibleDay(previousMonthEnd)}
        />
        <Column fill>
          <Text aria-live="polite" variant="heading" align="center">
            {describeMonth(language, monthStart)}
          </Text>
        </Column>
        <IconButton
          variant="surface"
          icon="chevron-right"
          label={t('followUpForm.nextMonth')}
          disabled={!isDaySchedulable(nextMonthStart, now)}
          onPress={() => setVisibleDay(nextMonthStart)}
        />
      </Row>
      <Column
        role="radiogroup"
        aria-label={describeMonth(language, monthStart)}
        style={styles.grid}>
        <Row aria-hidden>
          {t('followUpForm.weekdayInitials', {returnObjects: true}).map(initial => (
            <Column key={initial} fill>
              <Text
                variant="label"
                color="textSecondary"
                align="center"
                maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}>
                {initial}
              </Text>
            </Column>
          ))}
        </Row>
        {weeks.map((week, weekIndex) => (
          <Row key={weekIndex} style={styles.week}>
            {week.map((day, weekdayIndex) => (
              <Row key={weekdayIndex} fill>
                {day !== null && <DayButton {...selection} day={day} isOutlined={day === today} />}
              </Row>
            ))}
          </Row>
        ))}
      </Column>
      <Text variant="caption" color="textSecondary" align="center">
        {t('followUpForm.dayLimit', {dayCount: MAX_SCHEDULE_AHEAD_DAY_COUNT})}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Extends into the sheet's padding, so that a day is 44 points wide on a 320-point screen.
  grid: {marginHorizontal: -14},
  week: {minHeight: 46},
});
