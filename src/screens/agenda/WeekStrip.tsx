import {
  DAY_MS,
  convertToTehranTime,
  formatNumber,
  getCalendarDate,
  getTehranDayStart,
  type AgendaItem,
} from '@havali/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Touchable} from '../../components/controls/Touchable';
import {Row} from '../../components/layout/Layout';
import type {DaySelection} from '../../components/schedule/DayButton';
import {Text} from '../../components/text/Text';
import {useLocale} from '../../hooks/useLocale';
import {describeFullDate} from '../../i18n/describeSchedule';
import {useNow} from '../../store/clockStore';
import {RADIUS, SPACE, createThemedStyles, useTheme} from '../../theme';

const DAY_COUNT = 7;
// DAY_COUNT buttons must fit a width of 320 points.
const MAX_DAY_FONT_SCALE = 1.2;

interface WeekStripProps extends DaySelection {
  items: AgendaItem[];
}

/** The seven days from today, with a mark below each one that has a visit. */
export function WeekStrip({items, selectedDay, onSelect}: WeekStripProps): ReactElement {
  const {t, language} = useLocale();
  const {colors} = useTheme();
  const styles = useStyles();
  const now = useNow();

  function renderDay(dayOffset: number): ReactElement {
    const day = getTehranDayStart(now, dayOffset);
    const count = items.filter(
      ({scheduledAt}) => scheduledAt >= day && scheduledAt < day + DAY_MS,
    ).length;
    const isSelected = day === selectedDay;
    const textProps = {
      color: isSelected ? 'onPrimary' : 'text',
      maxFontSizeMultiplier: MAX_DAY_FONT_SCALE,
    } as const;
    return (
      <Touchable
        key={day}
        role="tab"
        aria-selected={isSelected}
        aria-label={t('agenda.dayLabel', {day: describeFullDate(language, day), count})}
        onPress={() => onSelect(day)}
        style={[styles.day, isSelected && styles.selectedDay]}>
        <Text {...textProps} variant="caption">
          {
            t('followUpForm.weekdayInitials', {returnObjects: true})[
              convertToTehranTime(day).weekdayIndex
            ]
          }
        </Text>
        <Text {...textProps} variant="heading">
          {formatNumber(getCalendarDate(day, language).day, language)}
        </Text>
        <View
          style={[
            styles.mark,
            count > 0 && {backgroundColor: isSelected ? colors.onPrimary : colors.primary},
          ]}
        />
      </Touchable>
    );
  }

  return (
    <Row role="tablist" style={styles.strip}>
      {Array.from({length: DAY_COUNT}, (_, dayOffset) => renderDay(dayOffset))}
    </Row>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  strip: {justifyContent: 'center', paddingHorizontal: 6, paddingBottom: SPACE.sm},
  day: {
    flex: 1,
    alignItems: 'center',
    maxWidth: 52,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
  },
  selectedDay: {backgroundColor: colors.primary},
  mark: {width: 16, height: 4, borderRadius: RADIUS.full},
}));
