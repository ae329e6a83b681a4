import {z} from 'zod';
import {DAY_MS, type EpochMs} from '../../time/durations';

/** `min` rejects the colloquial short form, in which "300 toman" means 300,000. */
export const TOMAN_AMOUNT_RANGE = {min: 1000, max: 10_000_000_000};

/** Listing rows store the index of a unit: append a new one, and never reorder. */
export const PRICE_UNITS = ['visit', 'hour', 'session', 'metre', 'squareMetre', 'item'] as const;
export type PriceUnit = (typeof PRICE_UNITS)[number];

/** Six months. An older price leaves the cards, and the dashboard asks for a new one. */
const PRICE_TTL_MS = 183 * DAY_MS;

/** The lowest price of a skill, as the provider states it. */
export const startingPriceSchema = z.object({
  skillId: z.string(),
  amountToman: z.int(),
  unit: z.enum(PRICE_UNITS),
  statedAt: z.number(),
});

export type StartingPrice = z.output<typeof startingPriceSchema>;

export function isPriceExpired({statedAt}: StartingPrice, now: EpochMs): boolean {
  return now - statedAt >= PRICE_TTL_MS;
}
