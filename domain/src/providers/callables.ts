import {z} from 'zod';
import {fileKeySchema} from '../media/models';
import {createIdListSchema, idSchema} from '../schemas';
import {MAX_PORTFOLIO_ITEM_COUNT} from './models';
import {
  availabilitySchema,
  licenseFormSchema,
  portfolioCaptionSchema,
  providerProfileSchema,
  providerRegistrationSchema,
  statedDetailsSchema,
} from './schemas';

export const PROVIDER_CALLABLE_SCHEMAS = {
  registerProvider: providerRegistrationSchema,
  /** An omitted reviewed field keeps its Pending value, or else its live one. */
  updateProviderProfile: providerProfileSchema.extend({
    displayName: providerProfileSchema.shape.displayName.nullish(),
    photoKey: providerProfileSchema.shape.photoKey.nullish(),
    contactPhone: providerProfileSchema.shape.contactPhone.nullish(),
  }),
  withdrawProfileChange: z.object({createdAt: z.int()}),
  submitIdentityDocument: z.object({id: idSchema, fileKey: fileKeySchema}),
  updateAvailability: availabilitySchema,
  setProviderAway: availabilitySchema.pick({isAway: true}),
  updateStatedDetails: statedDetailsSchema,
  addPortfolioItem: z.object({
    id: idSchema,
    imageKey: fileKeySchema,
    caption: portfolioCaptionSchema,
  }),
  updatePortfolioCaption: z.object({id: idSchema, caption: portfolioCaptionSchema}),
  reorderPortfolio: z.object({ids: createIdListSchema({min: 1, max: MAX_PORTFOLIO_ITEM_COUNT})}),
  deletePortfolioItem: z.object({id: idSchema}),
  addLicense: licenseFormSchema.extend({id: idSchema}),
  deleteLicense: z.object({id: idSchema}),
};

export interface ProviderCallableResults {
  registerProvider: {providerId: string};
  updateProviderProfile: {hasPendingChange: boolean};
  withdrawProfileChange: void;
  submitIdentityDocument: void;
  updateAvailability: void;
  setProviderAway: void;
  updateStatedDetails: void;
  addPortfolioItem: void;
  updatePortfolioCaption: void;
  reorderPortfolio: void;
  deletePortfolioItem: void;
  addLicense: void;
  deleteLicense: void;
}
