import {getDayOffset, type EpochMs} from '@havali/domain';
import type {ReactElement} from 'react';
import {useLocale} from '../../hooks/useLocale';
import {
  describeDayAndTime,
  describeFullDate,
  describeWeekday,
  isPhoneInOtherZone,
} from '../../i18n/describeSchedule';
import {joinTexts} from '../../i18n/joinTexts';
import {useNow} from '../../store/clockStore';
import {Text} from '../text/Text';

interface VisitTimeProps {
  instant: EpochMs;
  /** Adds the number of days until a future `instant`. */
  hasCountdown: boolean;
}

/** The headline and date line in the lead block of a `VisitScreen`. */
export function VisitTime({instant, hasCountdown}: VisitTimeProps): ReactElement {
  const {t, language} = useLocale();
  const now = useNow();
  const dayOffset = getDayOffset(instant, now);
  const dateLine = joinTexts(t, [
    Math.abs(dayOffset) <= 1
      ? describeFullDate(language, instant)
      : describeWeekday(language, instant),
    hasCountdown &&
      dayOffset > 1 &&
      t('agenda.timeUntil', {duration: t('common.dayCount', {count: dayOffset})}),
    isPhoneInOtherZone(instant) && t('followUps.tehranTime'),
  ]);
  return (
    <>
      <Text variant="display" color="onLead">
        {describeDayAndTime(t, language, instant, now)}
      </Text>
      <Text color="onLead">{dateLine}</Text>
    </>
  );
}
