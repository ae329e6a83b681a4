import {z} from 'zod';
import type {Language} from '../language';
import {createRuleOptions} from '../schemas';
import {convertToAsciiDigits} from '../text/digits';
import {formatNumber} from '../text/formatting';
import type {ProviderProfile} from './models';
import {amountTextSchema, formatAmount} from './prices';
import {statedDetailsSchema} from './schemas';

const {prices: pricesSchema, experienceYearCount: yearCountSchema} = statedDetailsSchema.shape;

/** Reads «۱۲», "12" or «۱۲ سال». Returns null for a blank text, and NaN for any other. */
function parseYearCount(text: string): number | null {
  const [, digits] =
    /^[\s\u200e\u200f]*(\d+)\s*(سال|years?)?\s*$/i.exec(convertToAsciiDigits(text)) ?? [];
  return text.trim() === '' ? null : Number(digits);
}

/** Converts typed text to the input of `updateStatedDetails`. A skill with a blank amount has no price. */
export const statedDetailsFormSchema = statedDetailsSchema.extend({
  prices: z
    .array(pricesSchema.element.extend({amountToman: amountTextSchema}))
    .transform(rows =>
      rows.flatMap(({amountToman, ...row}) => (amountToman === null ? [] : {...row, amountToman})),
    ),
  experienceYearCount: z
    .string()
    .refine(
      text => yearCountSchema.safeParse(parseYearCount(text)).success,
      createRuleOptions('yearCount'),
    )
    .transform(parseYearCount),
});

export type StatedDetailsFormValues = z.input<typeof statedDetailsFormSchema>;
export type StatedDetailsInput = z.output<typeof statedDetailsFormSchema>;

/** Has one price row for each of the provider's skills. */
export function getStatedDetailsFormValues(
  {categoryIds, prices, experienceYearCount, warrantyMonthCount, gender}: ProviderProfile,
  language: Language,
): StatedDetailsFormValues {
  return {
    prices: categoryIds.map(skillId => {
      const price = prices.find(candidate => candidate.skillId === skillId);
      return {
        skillId,
        amountToman: price ? formatAmount(price.amountToman, language) : '',
        unit: price?.unit ?? 'visit',
        isRenewed: false,
      };
    }),
    experienceYearCount:
      experienceYearCount === null ? '' : formatNumber(experienceYearCount, language),
    warrantyMonthCount,
    gender,
  };
}
