import {END_OF_DAY_MINUTE, getWeekdayName, type DailyHours} from '@havali/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '../../components/art/Icon';
import {Touchable} from '../../components/controls/Touchable';
import {Column} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {useLocale} from '../../hooks/useLocale';
import {describeDailyHours} from '../../i18n/describeTime';
import {RADIUS, SIZE, SPACE, createThemedStyles, useFontScale} from '../../theme';
import {splitAtMidnight} from './weeklyHours';

// Above this, the longest weekday and its hours do not fit on one line.
const MAX_SINGLE_LINE_FONT_SCALE = 1.3;

function convertToDayPercentage(minuteCount: number): `${number}%` {
  return `${(100 * minuteCount) / END_OF_DAY_MINUTE}%`;
}

/** A 24-hour track on which the open hours are filled. */
function HoursTrack({hours}: {hours: DailyHours | null}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      {hours &&
        splitAtMidnight(hours).map(({opensAt, closesAt}) => (
          <View
            key={opensAt}
            style={[
              styles.range,
              {
                start: convertToDayPercentage(opensAt),
                width: convertToDayPercentage(closesAt - opensAt),
              },
            ]}
          />
        ))}
    </View>
  );
}

interface DayRowProps {
  weekdayIndex: number;
  hours: DailyHours | null;
  errorMessage: string | undefined;
  onPress: () => void;
}

export function DayRow({weekdayIndex, hours, errorMessage, onPress}: DayRowProps): ReactElement {
  const {t, language} = useLocale();
  const styles = useStyles();
  const isStacked = useFontScale() > MAX_SINGLE_LINE_FONT_SCALE;
  const weekday = getWeekdayName(weekdayIndex, language);
  const hoursText = describeDailyHours(t, language, hours);
  return (
    <Touchable
      aria-label={[weekday, errorMessage, hoursText].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}>
      <Column fill gap="xs">
        <View style={!isStacked && styles.textRow}>
          <Text weight="bold" color={errorMessage ? 'danger' : 'text'}>
            {weekday}
          </Text>
          <Text variant="label" color={hours ? 'text' : 'textSecondary'}>
            {hoursText}
          </Text>
        </View>
        <HoursTrack hours={hours} />
        {errorMessage ? (
          <Text variant="label" color="danger">
            {errorMessage}
          </Text>
        ) : null}
      </Column>
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.touchTarget,
    paddingVertical: SPACE.sm,
  },
  textRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  track: {height: 6, borderRadius: RADIUS.full, backgroundColor: colors.leadControl},
  range: {
    position: 'absolute',
    height: '100%',
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
}));
