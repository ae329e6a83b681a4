import {changePhone} from './changePhone';
import {reassignPhone} from './reassignPhone';
import {requestCode} from './requestCode';
import {setProviderSaved} from './setProviderSaved';
import {updateDisplayName} from './updateDisplayName';
import {verifyCode} from './verifyCode';

export const ACCOUNT_CALLABLES = {
  changePhone,
  reassignPhone,
  requestCode,
  setProviderSaved,
  updateDisplayName,
  verifyCode,
};
