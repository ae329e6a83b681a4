import {check, requestMultiple} from 'react-native-permissions';

/** Each permission is `denied` until it is requested, and then has its status in `promptResults`. */
export function stubPermissionPrompt(promptResults) {
  const statuses = {};
  check.mockImplementation(async permission => statuses[permission] ?? 'denied');
  requestMultiple.mockImplementation(async permissions => {
    for (const permission of permissions) {
      statuses[permission] = promptResults[permission] ?? 'unavailable';
    }
    return statuses;
  });
}
