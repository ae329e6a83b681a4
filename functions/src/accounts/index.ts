import {requestCode} from './requestCode';
import {verifyCode} from './verifyCode';

export const ACCOUNT_CALLABLES = {requestCode, verifyCode};
