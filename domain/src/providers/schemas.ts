import {z} from 'zod';
import {displayNameSchema} from '../accounts/callables';
import {fileKeySchema} from '../media/models';
import {
  contactNumberSchema,
  coordinatesSchema,
  createIdListSchema,
  createRuleOptions,
  createTextSchema,
  createTitleSchema,
  idSchema,
} from '../schemas';
import {WORKING_HOURS_DAY_COUNT} from './availability';
import {
  EXPERIENCE_YEAR_COUNT,
  LICENSE_TITLE_LENGTH,
  LICENSE_TYPES,
  PORTFOLIO_CAPTION_LENGTH,
  PROVIDER_DESCRIPTION_LENGTH,
  PROVIDER_GENDERS,
  PROVIDER_SKILL_COUNT,
  SERVICE_AREA_COUNT,
  WARRANTY_MONTH_COUNTS,
} from './models';
import {PRICE_UNITS, tomanAmountSchema} from './prices';

/** The `closesAt` of a day that ends at midnight. */
export const END_OF_DAY_MINUTE = 1440;

/** The fields of the wizard and of Edit profile. A step validates a `pick` of them. */
export const providerProfileSchema = z.object({
  categoryIds: createIdListSchema(PROVIDER_SKILL_COUNT),
  cityId: idSchema,
  baseDistrictId: idSchema,
  districts: createIdListSchema(SERVICE_AREA_COUNT),
  /** The phone's position; null selects the base district's centre, if it has one. */
  position: coordinatesSchema.nullable(),
  displayName: displayNameSchema,
  description: createTextSchema(PROVIDER_DESCRIPTION_LENGTH),
  photoKey: fileKeySchema,
  contactPhone: contactNumberSchema,
});

export type ProviderProfileFields = z.output<typeof providerProfileSchema>;

export const providerRegistrationSchema = providerProfileSchema.extend({
  identityFileKey: fileKeySchema,
});

export type ProviderRegistration = z.output<typeof providerRegistrationSchema>;

export const dailyHoursSchema = z
  .object({
    opensAt: z.int().min(0).lt(END_OF_DAY_MINUTE),
    closesAt: z.int().min(0).max(END_OF_DAY_MINUTE),
  })
  .refine(({opensAt, closesAt}) => opensAt !== closesAt, createRuleOptions('distinctTimes'));

export const availabilitySchema = z.object({
  workingHours: z.array(dailyHoursSchema.nullable()).length(WORKING_HOURS_DAY_COUNT).nullable(),
  isAway: z.boolean(),
  /** Omitting it keeps the stored value. */
  acceptsNightCalls: z.boolean().nullish(),
});

const priceInputSchema = z.object({
  skillId: idSchema,
  amountToman: tomanAmountSchema,
  unit: z.enum(PRICE_UNITS),
  /** Resets `statedAt` of an unchanged price. A new or changed price always resets it. */
  isRenewed: z.boolean(),
});

export type PriceInput = z.output<typeof priceInputSchema>;

export const statedDetailsSchema = z.object({
  prices: z
    .array(priceInputSchema)
    .max(PROVIDER_SKILL_COUNT.max)
    .refine(
      prices => new Set(prices.map(({skillId}) => skillId)).size === prices.length,
      createRuleOptions('uniqueItems'),
    ),
  experienceYearCount: z
    .int()
    .min(EXPERIENCE_YEAR_COUNT.min)
    .max(EXPERIENCE_YEAR_COUNT.max)
    .nullable(),
  warrantyMonthCount: z
    .int()
    .positive()
    .max(Math.max(...WARRANTY_MONTH_COUNTS))
    .nullable(),
  gender: z.enum(PROVIDER_GENDERS).nullable(),
});

export const portfolioCaptionSchema = createTextSchema(PORTFOLIO_CAPTION_LENGTH);

export const licenseFormSchema = z.object({
  type: z
    .enum(LICENSE_TYPES)
    .nullish()
    .transform(type => type ?? 'other'),
  title: createTitleSchema(LICENSE_TITLE_LENGTH),
  fileKey: fileKeySchema,
});
