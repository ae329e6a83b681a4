import Bugsnag, {type Breadcrumb, type Event} from '@bugsnag/react-native';
import type {CrashReporter} from '../services/device';

// Six or more ASCII, Persian or Arabic digits, with any spaces, punctuation or direction marks
// between them: every sign-in code and phone number, however it was typed.
const PRIVATE_NUMBER_PATTERN =
  /[\d۰-۹٠-٩](?:[\s().\-\u200b-\u2015\u202a-\u202e\u2066-\u2069\u2212]*[\d۰-۹٠-٩]){5,}/g;

function redactNumbers(text: string): string {
  return text.replace(PRIVATE_NUMBER_PATTERN, '[REDACTED]');
}

function redactEvent(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage = redactNumbers(error.errorMessage);
  }
}

/** Console and request breadcrumbs hold their arguments and URL as top-level metadata strings. */
function redactBreadcrumb(breadcrumb: Breadcrumb): void {
  breadcrumb.message = redactNumbers(breadcrumb.message);
  for (const [key, value] of Object.entries(breadcrumb.metadata)) {
    if (typeof value === 'string') {
      breadcrumb.metadata[key] = redactNumbers(value);
    }
  }
}

/** Bugsnag.start throws unless the native client has started, which it does only with an API key. */
export function createCrashReporter(apiKey: string): CrashReporter {
  if (apiKey === '') {
    return {reportError: () => {}};
  }
  Bugsnag.start({onError: redactEvent, onBreadcrumb: redactBreadcrumb});
  return {
    reportError: error => Bugsnag.notify(error instanceof Error ? error : new Error(String(error))),
  };
}
