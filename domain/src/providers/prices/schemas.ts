import {z} from 'zod';
import {createRuleOptions} from '../../schemas';
import {TOMAN_AMOUNT_RANGE} from './models';
import {parseTomanAmount} from './parseTomanAmount';

export const tomanAmountSchema = z
  .int()
  .refine(amount => amount >= TOMAN_AMOUNT_RANGE.min, createRuleOptions('minTomanAmount'))
  .refine(amount => amount <= TOMAN_AMOUNT_RANGE.max, createRuleOptions('maxTomanAmount'));

/** Converts the text of an amount field to whole toman, and a blank text to null. */
export const amountTextSchema = z
  .string()
  .trim()
  .refine(text => text === '' || parseTomanAmount(text) !== null, createRuleOptions('tomanAmount'))
  .transform(parseTomanAmount)
  .pipe(tomanAmountSchema.nullable());
