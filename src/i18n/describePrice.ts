import type {Language, StartingPrice} from '@havali/domain';
import {describeMonth} from './describeSchedule';

export function describePriceMonth({statedAt}: StartingPrice, language: Language): string {
  return describeMonth(language, statedAt);
}
