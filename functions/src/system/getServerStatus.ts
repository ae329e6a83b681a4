import {definePublicCallable} from '../core/callable';

export const getServerStatus = definePublicCallable('getServerStatus', async context => ({
  serverTime: context.clock.now(),
}));
