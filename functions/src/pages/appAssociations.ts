import type {PageSettings} from './pageSettings';

const APPLICATION_ID = 'ir.havali.app';

/** Lets Android open a provider's page URL in the app instead of the browser. */
export function createAssetLinks({androidCertificates}: PageSettings): object[] {
  return androidCertificates.map(fingerprint => ({
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: APPLICATION_ID,
      sha256_cert_fingerprints: [fingerprint],
    },
  }));
}

/** Lets iOS open a provider's page URL in the app instead of the browser. */
export function createAppleAssociation({appleTeamId}: PageSettings): object {
  const app = {appIDs: [`${appleTeamId}.${APPLICATION_ID}`], components: [{'/': '/provider/*'}]};
  return {applinks: {details: appleTeamId === null ? [] : [app]}};
}
