import {
  END_OF_DAY_MINUTE,
  findCurrentHours,
  formatMinuteOfDay,
  getAvailability,
  getWeekdayName,
  isOnNightCall,
  type ProviderSchedule,
} from '@havali/domain';
import {useTehranTime} from '../../store/clockStore';
import {useLocale} from '../useLocale';

interface AvailabilityText {
  kind: 'open' | 'closed' | 'away';
  text: string;
}

/** The closing time, the next opening or "Away", in Tehran time. Null when no hours are set. */
export function useAvailabilityText(provider: ProviderSchedule): AvailabilityText | null {
  const {t, language} = useLocale();
  const tehranTime = useTehranTime();
  const availability = getAvailability(provider, tehranTime);

  function describeCurrentHours(): string {
    const hours = provider.workingHours && findCurrentHours(provider.workingHours, tehranTime);
    if (hours && hours.closesAt - hours.opensAt === END_OF_DAY_MINUTE) {
      return t('availability.openAllDay');
    }
    return hours && !isOnNightCall(provider, tehranTime)
      ? t('availability.openUntil', {time: formatMinuteOfDay(hours.closesAt, language)})
      : t('availability.onNightCall');
  }

  function describeNextOpening(dayOffset: number, opensAt: number): string {
    const time = formatMinuteOfDay(opensAt, language);
    if (dayOffset <= 1) {
      return t(dayOffset === 0 ? 'availability.opensToday' : 'availability.opensTomorrow', {time});
    }
    const weekday = getWeekdayName((tehranTime.weekdayIndex + dayOffset) % 7, language);
    return t('availability.opensOnWeekday', {weekday, time});
  }

  switch (availability.kind) {
    case 'unknown':
      return null;
    case 'away':
      return {kind: 'away', text: t('availability.away')};
    case 'open':
      return {kind: 'open', text: describeCurrentHours()};
    case 'closed':
      return {
        kind: 'closed',
        text: describeNextOpening(availability.dayOffset, availability.opensAt),
      };
  }
}
