import type {CallableName} from '@havali/domain';
import type {Page} from '@playwright/test';
import {CALLABLES} from '../../functions/src/registry';
import {backend} from './app';

/** Runs a callable as a user whose phone the test does not observe. */
export function callAsUser(userId: string, name: CallableName, input: object) {
  return CALLABLES[name](backend, {userId, isAdmin: false, ipAddress: '127.0.0.1'}, input);
}

/** Delays the phone's next request to the callable `name` until `applyChange` has finished. */
export function delayRequest(page: Page, name: CallableName, applyChange: () => Promise<unknown>) {
  return page.route(`**/${name}`, route => applyChange().then(() => route.continue()), {times: 1});
}

/** The server handles each call of `name`, but no response arrives until `page.unrouteAll()`. */
export function dropResponses(page: Page, name: CallableName) {
  return page.route(`**/${name}`, route => route.fetch().then(() => route.abort()));
}
