import {parseGatewayConfig} from '../../functions/src/sms/gatewayConfig';
import {createHttpSmsSender} from '../../functions/src/sms/httpSmsSender';
import {DEV_SERVER_URL} from '../ports';

/** The production adapter, pointed at the dev server's SMS inbox. */
export const devSmsSender = createHttpSmsSender(() =>
  parseGatewayConfig(`${DEV_SERVER_URL}/sms`, 'development-key'),
);
