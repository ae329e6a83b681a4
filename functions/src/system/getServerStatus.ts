import {definePublicCallable} from '../core/callable';
import {readMinimumBuilds} from './minimumBuilds';

export const getServerStatus = definePublicCallable('getServerStatus', async context => ({
  minimumBuilds: await readMinimumBuilds(context),
  serverTime: context.clock.now(),
}));
