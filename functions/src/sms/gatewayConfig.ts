import {z} from 'zod';
import {MESSAGE_TEMPLATES} from './messageTemplates';
import {ASCII_PLACEHOLDER_NAMES, PARAMETER_PREFIX, listPlaceholderNames} from './placeholders';

const DEFAULT_REQUEST = {
  headers: {Authorization: 'Bearer {apiKey}', 'Idempotency-Key': '{idempotencyKey}'},
  json: {phone: '{phone}', text: '{text}'},
};

const fieldsSchema = z.record(z.string(), z.union([z.string(), z.number().transform(String)]));

const successSchema = z.strictObject({
  statuses: z.array(z.int().min(200).max(299)).min(1).optional(),
  bodyPrefix: z.string().min(1).optional(),
  jsonFields: z.record(z.string(), z.union([z.string(), z.number(), z.boolean()])).optional(),
});

const requestSchema = z
  .strictObject({
    method: z.enum(['GET', 'POST', 'PUT']).default('POST'),
    url: z
      .url()
      .regex(/^https?:\/\/[^/?{@]+([/?]|$)/, 'must be an HTTP or HTTPS URL with a literal host'),
    query: fieldsSchema.default({}),
    headers: z
      .record(z.string().regex(/^[\w-]+$/), z.string().regex(/^[ -~]*$/, 'must be ASCII'))
      .default({}),
    form: fieldsSchema.optional(),
    json: z.json().optional(),
    success: successSchema.default({}),
  })
  .refine(({form, json}) => !(form && json), 'form and json exclude each other')
  .refine(({method, form, json}) => method !== 'GET' || !(form || json), 'GET takes no body');

const settingsSchema = z.looseObject({
  templates: z.record(z.string(), z.looseObject({})).default({}),
});

export type RequestTemplate = z.output<typeof requestSchema>;
export type SuccessCriteria = z.output<typeof successSchema>;

export interface SmsGatewayConfig {
  apiKey: string;
  defaultRequest: RequestTemplate;
  /** Keyed by `templateName` or by `templateName.language`. */
  requestsByTemplate: Record<string, RequestTemplate>;
}

function assertPlaceholders(template: object, allowedNames: string[], label: string): void {
  const name = listPlaceholderNames(JSON.stringify(template)).find(
    usedName => !allowedNames.includes(usedName),
  );
  if (name) {
    throw new Error(`${label} cannot use {${name}}; expected one of ${allowedNames.join(', ')}`);
  }
}

function parseRequest(fields: object, label: string, parameterNames: string[]): RequestTemplate {
  const {data: request, error} = requestSchema.safeParse(fields);
  if (error) {
    const [{path, message}] = error.issues;
    throw new Error(`${[label, ...path].join('.')}: ${message}`);
  }
  assertPlaceholders(request.headers, ASCII_PLACEHOLDER_NAMES, `${label}.headers`);
  assertPlaceholders(request, [...ASCII_PLACEHOLDER_NAMES, 'text', ...parameterNames], label);
  if (!/\{(phone|internationalPhone)\}/.test(JSON.stringify(request))) {
    throw new Error(`${label} must use {phone} or {internationalPhone}`);
  }
  return request;
}

function listParameterNames(templateKey: string): string[] {
  const texts = MESSAGE_TEMPLATES.get(templateKey.replace(/\.(fa|en)$/, ''));
  if (!texts) {
    const templateNames = [...MESSAGE_TEMPLATES.keys()].join(', ');
    throw new Error(`templates.${templateKey} names no message; expected one of ${templateNames}`);
  }
  return listPlaceholderNames(texts.fa).map(name => PARAMETER_PREFIX + name);
}

/** Validates `settings`, whose format is in docs/sms-gateway.md. No error quotes `apiKey`. */
export function parseGatewayConfig(
  url: string,
  apiKey: string,
  settings: unknown = {},
): SmsGatewayConfig {
  if (!/^[ -~]+$/.test(apiKey)) {
    throw new Error('apiKey must be printable ASCII');
  }
  const {templates, ...requestFields} = settingsSchema.parse(settings);
  const fields = {
    url,
    ...(Object.keys(requestFields).length > 0 ? requestFields : DEFAULT_REQUEST),
  };
  return {
    apiKey,
    defaultRequest: parseRequest(fields, 'request', []),
    requestsByTemplate: Object.fromEntries(
      Object.entries(templates).map(([key, overrides]) => [
        key,
        parseRequest({...fields, ...overrides}, `templates.${key}`, listParameterNames(key)),
      ]),
    ),
  };
}
