import {getDayOffset, getTehranDayStart} from '@havali/domain';
import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {Row} from '../layout/Layout';
import {useLocale} from '../../hooks/useLocale';
import {describeWeekday} from '../../i18n/describeSchedule';
import {describeDay} from '../../i18n/describeTime';
import {useNow} from '../../store/clockStore';
import {DayButton, type DaySelection} from './DayButton';

const MIN_WIDTH_FOR_FIVE_DAYS = 375;

/** Consecutive days, in pages counted from today. It shows the page that holds `selectedDay`. */
export function DayStrip(selection: DaySelection): ReactElement {
  const {t, language} = useLocale();
  const now = useNow();
  const {width, fontScale} = useWindowDimensions();
  const dayCount = width / fontScale >= MIN_WIDTH_FOR_FIVE_DAYS ? 5 : 4;
  const pageIndex = Math.max(0, Math.floor(getDayOffset(selection.selectedDay, now) / dayCount));
  return (
    <Row gap="xs" role="radiogroup" aria-label={t('followUpForm.day')}>
      {Array.from({length: dayCount}, (_, index) => {
        const dayOffset = pageIndex * dayCount + index;
        const day = getTehranDayStart(now, dayOffset);
        const caption =
          dayOffset <= 1 ? describeDay(t, language, day, now) : describeWeekday(language, day);
        return <DayButton key={day} {...selection} isOutlined day={day} caption={caption} />;
      })}
    </Row>
  );
}
