import {createHttpSmsSender} from '../../functions/src/sms/httpSmsSender';
import {DEV_SERVER_URL} from '../ports';

/** The production adapter, pointed at the dev server's SMS inbox. */
export const devSmsSender = createHttpSmsSender(() => ({
  url: `${DEV_SERVER_URL}/sms`,
  apiKey: 'development-key',
}));
