import {convertToTehranTime, getDayOffset, getTehranDayStart} from '@havali/domain';
import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {Row} from '../layout/Layout';
import {useLocale} from '../../hooks/useLocale';
import {describeDay} from '../../i18n/describeTime';
import {useNow} from '../../store/clockStore';
import {DayButton, MAX_DAY_FONT_SCALE, type DaySelection} from './DayButton';

const MAX_DAY_COUNT = 5;
// The screen width per day that fits the longest caption at a font scale of 1.
const MIN_DAY_WIDTH = 75;

/** Consecutive days, in pages counted from today. It shows the page that holds `selectedDay`. */
export function DayStrip(selection: DaySelection): ReactElement {
  const {t, language} = useLocale();
  const now = useNow();
  const {width, fontScale} = useWindowDimensions();
  const dayWidth = MIN_DAY_WIDTH * Math.min(fontScale, MAX_DAY_FONT_SCALE);
  const dayCount = Math.min(Math.floor(width / dayWidth), MAX_DAY_COUNT);
  const weekdayCaptions = t('followUpForm.weekdayCaptions', {returnObjects: true});
  const pageIndex = Math.max(0, Math.floor(getDayOffset(selection.selectedDay, now) / dayCount));
  return (
    <Row gap="xs" role="radiogroup" aria-label={t('followUpForm.day')}>
      {Array.from({length: dayCount}, (_, index) => {
        const dayOffset = pageIndex * dayCount + index;
        const day = getTehranDayStart(now, dayOffset);
        const caption =
          dayOffset <= 1
            ? describeDay(t, language, day, now)
            : weekdayCaptions[convertToTehranTime(day).weekdayIndex];
        return <DayButton key={day} {...selection} isOutlined day={day} caption={caption} />;
      })}
    </Row>
  );
}
