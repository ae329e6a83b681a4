import type {CallableName} from './callables';

/** Also the Firestore location in firebase.json. */
export const FUNCTIONS_REGION = 'europe-west3';

/** A deployed Cloud Function that serves one or more callables. */
export type CallableHostName = 'requestCode' | 'verifyCode' | 'api' | 'processing';

const HOST_NAMES: Partial<Record<CallableName, CallableHostName>> = {
  requestCode: 'requestCode',
  verifyCode: 'verifyCode',
  completeUpload: 'processing',
  rebuildListingIndex: 'processing',
};

export function getCallableHostName(name: CallableName): CallableHostName {
  return HOST_NAMES[name] ?? 'api';
}

/** Returns the name to pass to `httpsCallable`, such as `requestCode` or `api/createFollowUp`. */
export function getCallablePath(name: CallableName): string {
  const hostName = getCallableHostName(name);
  return hostName === name ? name : `${hostName}/${name}`;
}
