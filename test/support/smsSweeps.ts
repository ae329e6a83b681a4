import {MINUTE_MS} from '@havali/domain';
import {sendFallbackSms} from '../../functions/src/notifications/sendFallbackSms';
import type {TestContext} from './testContext';

/** Advances the clock by `intervalMinutes` before each run of `sendFallbackSms`. */
export async function runSmsSweeps(context: TestContext, sweepCount = 1, intervalMinutes = 5) {
  for (let index = 0; index < sweepCount; index++) {
    context.clock.advanceBy(intervalMinutes * MINUTE_MS);
    await sendFallbackSms(context);
  }
}

export function listSmsTexts(context: TestContext) {
  return context.smsSender.messages.map(({text}) => text);
}
