import {
  formatMinuteOfDay,
  getAvailability,
  getWeekdayName,
  type ListingEntry,
} from '@havali/domain';
import {useTehranTime} from '../../store/clockStore';
import {useLocale} from '../useLocale';

export type ProviderSchedule = Pick<ListingEntry, 'workingHours' | 'isAway'>;

interface AvailabilityText {
  kind: 'open' | 'closed' | 'away';
  text: string;
}

/** "Open now", the next opening in Tehran time, or "Away". Null when no hours are set. */
export function useAvailabilityText(provider: ProviderSchedule): AvailabilityText | null {
  const {t, language} = useLocale();
  const tehranTime = useTehranTime();
  const availability = getAvailability(provider, tehranTime);
  if (availability.kind === 'unknown') {
    return null;
  }
  if (availability.kind !== 'closed') {
    return {kind: availability.kind, text: t(`availability.${availability.kind}`)};
  }
  const {kind, dayOffset, opensAt} = availability;
  const time = formatMinuteOfDay(opensAt, language);
  if (dayOffset <= 1) {
    return {
      kind,
      text: t(dayOffset === 0 ? 'availability.opensToday' : 'availability.opensTomorrow', {time}),
    };
  }
  const weekday = getWeekdayName((tehranTime.weekdayIndex + dayOffset) % 7, language);
  return {kind, text: t('availability.opensOnWeekday', {weekday, time})};
}
