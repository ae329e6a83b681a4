import {convertToTehranTime, getWeekdayName, type DailyCallerCount} from '@havali/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Divider} from '../../components/layout/Card';
import {Column, Row} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {useLocale} from '../../hooks/useLocale';
import {formatCount} from '../../i18n/formatCount';
import {SPACE, createThemedStyles} from '../../theme';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 60;
// Seven labels must fit across a narrow phone.
const MAX_LABEL_FONT_SCALE = 1.2;

interface BarProps {
  day: DailyCallerCount;
  maxCallerCount: number;
  isToday: boolean;
}

function Bar({day: {dayStart, callerCount}, maxCallerCount, isToday}: BarProps): ReactElement {
  const {t, language} = useLocale();
  const styles = useStyles();
  const {weekdayIndex} = convertToTehranTime(dayStart);
  const dayName = isToday ? t('common.today') : getWeekdayName(weekdayIndex, language);
  const height = (MAX_BAR_HEIGHT * callerCount) / Math.max(maxCallerCount, 1);
  const labelProps = {
    variant: 'caption',
    align: 'center',
    numberOfLines: 1,
    color: isToday ? 'info' : 'textSecondary',
    weight: isToday ? 'bold' : 'medium',
    maxFontSizeMultiplier: MAX_LABEL_FONT_SCALE,
  } as const;
  return (
    <Column
      fill
      accessible
      role="img"
      aria-label={t('dashboard.chart.barLabel', {day: dayName, count: callerCount})}>
      <Text {...labelProps}>{formatCount(callerCount, language)}</Text>
      <View style={[styles.bar, isToday && styles.todayBar, {height}]} />
      <Text {...labelProps}>
        {t('dashboard.chart.weekdayAbbreviations', {returnObjects: true})[weekdayIndex]}
      </Text>
    </Column>
  );
}

/** The last section of a card, which supplies the gaps. The last of `days` is today. */
export function CallChart({days}: {days: DailyCallerCount[]}): ReactElement {
  const {t} = useLocale();
  const styles = useStyles();
  const maxCallerCount = Math.max(...days.map(day => day.callerCount));
  return (
    <>
      <Divider />
      <View>
        <Text role="heading" weight="bold">
          {t('dashboard.chart.title', {dayCount: days.length})}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t(maxCallerCount > 0 ? 'dashboard.chart.countingRule' : 'dashboard.chart.empty')}
        </Text>
      </View>
      <Row style={styles.bars}>
        {days.map(day => (
          <Bar
            key={day.dayStart}
            day={day}
            maxCallerCount={maxCallerCount}
            isToday={day === days.at(-1)}
          />
        ))}
      </Row>
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  bars: {alignItems: 'flex-end'},
  bar: {
    minHeight: MIN_BAR_HEIGHT,
    marginHorizontal: SPACE.xs + 2,
    marginBottom: SPACE.xs,
    borderRadius: SPACE.sm,
    backgroundColor: colors.info,
    opacity: 0.65,
  },
  todayBar: {opacity: 1},
}));
