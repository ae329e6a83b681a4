import {emptyInputSchema} from '../schemas';
import type {EpochMs} from '../time/durations';

export const SYSTEM_CALLABLE_SCHEMAS = {getServerStatus: emptyInputSchema};

export interface SystemCallableResults {
  getServerStatus: {serverTime: EpochMs};
}
