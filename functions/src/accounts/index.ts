import {requestCode} from './requestCode';
import {setProviderSaved} from './setProviderSaved';
import {updateDisplayName} from './updateDisplayName';
import {verifyCode} from './verifyCode';

export const ACCOUNT_CALLABLES = {requestCode, setProviderSaved, updateDisplayName, verifyCode};
