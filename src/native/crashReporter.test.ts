import Bugsnag from '@bugsnag/react-native';
import {createCrashReporter} from './crashReporter';

jest.mock('@bugsnag/react-native', () => ({start: jest.fn(), notify: jest.fn()}));

const API_KEY = '0123456789abcdef0123456789abcdef';

function getStartOptions() {
  createCrashReporter(API_KEY);
  return Bugsnag.start.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('crash reporter', () => {
  it('never calls Bugsnag without an API key', () => {
    createCrashReporter('').reportError(new Error('Render failed'));

    expect(Bugsnag.start).not.toHaveBeenCalled();
    expect(Bugsnag.notify).not.toHaveBeenCalled();
  });

  it.each([new Error('Render failed'), 'Render failed'])('reports %p as an Error', thrownValue => {
    createCrashReporter(API_KEY).reportError(thrownValue);

    expect(Bugsnag.notify).toHaveBeenCalledWith(new Error('Render failed'));
  });

  it.each([
    ['phone 09123456789 refused', 'phone [REDACTED] refused'],
    ['phone +98 912 345-6789', 'phone +[REDACTED]'],
    ['شمارهٔ ۰۹۱۲ ۳۴۵ ۶۷۸۹', 'شمارهٔ [REDACTED]'],
    ['٠٩١٢\u200e٣٤٥\u200e٦٧٨٩', '[REDACTED]'],
    ['tel:02123456789', 'tel:[REDACTED]'],
    ['codes 123456 and ۶۵۴۳۲۱', 'codes [REDACTED] and [REDACTED]'],
    ['status 503 after 15000 ms', 'status 503 after 15000 ms'],
  ])('sends the error message "%s" as "%s"', (errorMessage, expected) => {
    const event = {errors: [{errorMessage}]};

    getStartOptions().onError(event);

    expect(event.errors).toEqual([{errorMessage: expected}]);
  });

  it('redacts the message and metadata of a breadcrumb', () => {
    const breadcrumb = {
      message: 'Dialled 09123456789',
      metadata: {'[0]': '{"code":"۱۲۳۴۵۶"}', status: 200},
    };

    getStartOptions().onBreadcrumb(breadcrumb);

    expect(breadcrumb).toEqual({
      message: 'Dialled [REDACTED]',
      metadata: {'[0]': '{"code":"[REDACTED]"}', status: 200},
    });
  });
});
