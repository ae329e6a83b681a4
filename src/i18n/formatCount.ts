import {formatNumber, type Language} from '@havali/domain';

/** Formats a count that stands alone. The Persian zero looks like a dot, so it becomes a dash. */
export function formatCount(count: number, language: Language): string {
  return count === 0 && language === 'fa' ? '–' : formatNumber(count, language);
}
