import {formatNumber, getCalendarDate, isDaySchedulable, type EpochMs} from '@havali/domain';
import type {ReactElement} from 'react';
import {Text} from '../text/Text';
import {Touchable} from '../controls/Touchable';
import {useLocale} from '../../hooks/useLocale';
import {describeFullDate} from '../../i18n/describeSchedule';
import {useNow} from '../../store/clockStore';
import {RADIUS, SIZE, SPACE, createThemedStyles} from '../../theme';

export const MAX_DAY_FONT_SCALE = 1.3;

/** `selectedDay` and `day` are timestamps of 0:00 in Tehran time. */
export interface DaySelection {
  selectedDay: EpochMs;
  onSelect: (day: EpochMs) => void;
}

interface DayButtonProps extends DaySelection {
  day: EpochMs;
  caption?: string;
  isOutlined: boolean;
}

export function DayButton({
  day,
  caption,
  isOutlined,
  selectedDay,
  onSelect,
}: DayButtonProps): ReactElement {
  const {language} = useLocale();
  const styles = useStyles();
  const now = useNow();
  const isSelected = day === selectedDay;
  const textProps = {
    color: isSelected ? 'onPrimary' : 'text',
    maxFontSizeMultiplier: MAX_DAY_FONT_SCALE,
  } as const;
  return (
    <Touchable
      role="radio"
      aria-label={describeFullDate(language, day)}
      aria-checked={isSelected}
      disabled={!isDaySchedulable(day, now)}
      onPress={() => onSelect(day)}
      style={[styles.day, isOutlined && styles.outlined, isSelected && styles.selected]}>
      {caption ? (
        <Text {...textProps} variant="caption" numberOfLines={1} adjustsFontSizeToFit>
          {caption}
        </Text>
      ) : null}
      <Text {...textProps} variant="heading">
        {formatNumber(getCalendarDate(day, language).day, language)}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZE.touchTarget,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  outlined: {borderColor: colors.border},
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
