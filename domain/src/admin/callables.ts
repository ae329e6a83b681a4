import {z} from 'zod';
import {WHOLE_CITY_AREA_ID, parseZoneNumber} from '../catalog/serviceAreas';
import type {ProviderProfile} from '../providers/models';
import {
  coordinatesSchema,
  createRuleOptions,
  createTextSchema,
  createTitleSchema,
  emptyInputSchema,
  idSchema,
  mobileNumberSchema,
} from '../schemas';
import {
  CATALOG_NAME_LENGTH,
  CITY_DISTRICT_COUNT,
  DECISION_REASON_LENGTH,
  DOCUMENT_KINDS,
  PROVIDER_QUERY_LENGTH,
  type Demand,
  type PendingApproval,
} from './models';

export const decisionReasonSchema = createTextSchema(DECISION_REASON_LENGTH);

const decisionSchema = z.discriminatedUnion('status', [
  z.object({status: z.literal('Approved')}),
  z.object({status: z.literal('Rejected'), reason: decisionReasonSchema}),
]);

export type ApprovalDecision = z.output<typeof decisionSchema>;

const catalogNameSchema = z.object({
  fa: createTitleSchema(CATALOG_NAME_LENGTH),
  en: createTitleSchema(CATALOG_NAME_LENGTH),
});

const districtSchema = z.object({
  id: idSchema,
  name: catalogNameSchema,
  zoneNumber: z.int().positive().nullable().default(null),
  center: coordinatesSchema.nullable().default(null),
});

/** District ids share one namespace with zone ids and the whole-city id. */
function hasUniqueAreaIds(districts: {id: string}[]): boolean {
  const ids = [WHOLE_CITY_AREA_ID, ...districts.map(({id}) => id)];
  return new Set(ids).size === ids.length && ids.every(id => parseZoneNumber(id) === null);
}

export const ADMIN_CALLABLE_SCHEMAS = {
  listPendingApprovals: emptyInputSchema,
  createDocumentUrl: z.object({kind: z.enum(DOCUMENT_KINDS), id: idSchema}),
  decideIdentityDocument: z.object({id: idSchema, fingerprint: idSchema, decision: decisionSchema}),
  decideLicense: z.object({id: idSchema, fingerprint: idSchema, decision: decisionSchema}),
  decideProfileChange: z.object({id: idSchema, fingerprint: idSchema, decision: decisionSchema}),
  /** `query` is a name, a contact number or a sign-in number. */
  findProviders: z.object({query: createTitleSchema(PROVIDER_QUERY_LENGTH)}),
  getDemand: emptyInputSchema,
  deleteAccountByPhone: z.object({phone: mobileNumberSchema}),
  suspendProvider: z.object({providerId: idSchema, reason: decisionReasonSchema}),
  reinstateProvider: z.object({providerId: idSchema}),
  addCity: z.object({
    id: idSchema,
    name: catalogNameSchema,
    active: z
      .boolean()
      .nullish()
      .transform(active => active ?? true),
    center: coordinatesSchema.nullable().default(null),
    districts: z
      .array(districtSchema)
      .min(CITY_DISTRICT_COUNT.min)
      .max(CITY_DISTRICT_COUNT.max)
      .refine(hasUniqueAreaIds, createRuleOptions('uniqueItems')),
  }),
  publishCatalog: emptyInputSchema,
  rebuildListingIndex: emptyInputSchema,
};

export interface AdminCallableResults {
  listPendingApprovals: PendingApproval[];
  createDocumentUrl: {url: string};
  decideIdentityDocument: void;
  decideLicense: void;
  decideProfileChange: void;
  findProviders: Pick<
    ProviderProfile,
    'id' | 'displayName' | 'status' | 'cityId' | 'contactPhone'
  >[];
  getDemand: Demand;
  deleteAccountByPhone: void;
  suspendProvider: void;
  reinstateProvider: void;
  addCity: void;
  publishCatalog: void;
  rebuildListingIndex: {repairedProviderCount: number};
}
