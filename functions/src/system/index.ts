import {getServerStatus} from './getServerStatus';

export const SYSTEM_CALLABLES = {getServerStatus};
