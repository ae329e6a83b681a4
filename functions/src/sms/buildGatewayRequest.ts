import type {RequestTemplate} from './gatewayConfig';
import {fillPlaceholders, type PlaceholderValues} from './placeholders';

function fillFields(fields: Record<string, string>, values: PlaceholderValues): [string, string][] {
  return Object.entries(fields).map(([name, value]) => [name, fillPlaceholders(value, values)]);
}

function buildBody(
  {form, json}: RequestTemplate,
  values: PlaceholderValues,
): URLSearchParams | string | undefined {
  if (form) {
    return new URLSearchParams(fillFields(form, values));
  }
  if (json) {
    return JSON.stringify(json, (_key, value: unknown) =>
      typeof value === 'string' ? fillPlaceholders(value, values) : value,
    );
  }
  return undefined;
}

/** Fills in `template`, escaping each value for the URL, form or JSON that contains it. */
export function buildGatewayRequest(template: RequestTemplate, values: PlaceholderValues): Request {
  const url = new URL(fillPlaceholders(template.url, values, encodeURIComponent));
  for (const [name, value] of fillFields(template.query, values)) {
    url.searchParams.append(name, value);
  }
  const headers = new Headers(fillFields(template.headers, values));
  if (template.json && !headers.has('Content-Type')) {
    headers.set('Content-Type', 'application/json');
  }
  const body = buildBody(template, values);
  return new Request(url.href, {method: template.method, headers, body, redirect: 'manual'});
}
