import {LINK_PREFIX, idSchema} from '@havali/domain';
import type {RootStackParams} from './routes';

export interface LinkedRoute {
  name: keyof RootStackParams;
  params?: object;
}

/**
 * Returns null for a link without a path, which only opens the app. Any app can send a link, so it
 * yields a validated id and never another route parameter.
 */
export function parseLink(url: string): LinkedRoute | null {
  const [resource, id] = url
    .slice(LINK_PREFIX.length)
    .replace(/[?#].*/, '')
    .split('/');
  const hasId = idSchema.safeParse(id).success;
  switch (resource) {
    case '':
      return null;
    case 'provider':
      return hasId ? {name: 'ProviderPage', params: {providerId: id}} : {name: 'InvalidLink'};
    case 'follow-up':
      return hasId ? {name: 'FollowUpDetail', params: {followUpId: id}} : {name: 'InvalidLink'};
    case 'agenda-entry':
      return hasId ? {name: 'AgendaEntry', params: {entryId: id}} : {name: 'InvalidLink'};
    case 'support':
      return {name: 'SupportChat'};
    case 'dashboard':
      return {name: 'DashboardLink'};
    default:
      return {name: 'InvalidLink'};
  }
}
