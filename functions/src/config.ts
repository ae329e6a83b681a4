import {defineSecret, defineString} from 'firebase-functions/params';
import type {S3Config} from './media/s3ObjectStorage';
import {parseGatewayConfig, type SmsGatewayConfig} from './sms/gatewayConfig';

interface Parameter {
  name: string;
  value(): string;
}

const SMS_GATEWAY_URL = defineString('SMS_GATEWAY_URL', {
  description: 'The URL that receives one request per SMS',
});
const SMS_GATEWAY_REQUEST = defineString('SMS_GATEWAY_REQUEST', {
  description: 'The request template as JSON (docs/sms-gateway.md); {} selects the default',
  default: '{}',
});
const S3_ENDPOINT = defineString('S3_ENDPOINT', {
  description: "The S3 server's origin, such as https://s3.example.com",
});
const S3_REGION = defineString('S3_REGION', {
  description: "The bucket's region; us-east-1 for a server without regions",
});
const S3_BUCKET = defineString('S3_BUCKET', {description: 'The bucket of published photos'});
const S3_PRIVATE_BUCKET = defineString('S3_PRIVATE_BUCKET', {
  description: 'The bucket of uploads, identity documents and licenses',
});

const HASH_SECRET = defineSecret('HASH_SECRET');
const SMS_GATEWAY_API_KEY = defineSecret('SMS_GATEWAY_API_KEY');
const S3_ACCESS_KEY = defineSecret('S3_ACCESS_KEY');
const S3_SECRET_KEY = defineSecret('S3_SECRET_KEY');

export const SECRETS = [HASH_SECRET, SMS_GATEWAY_API_KEY, S3_ACCESS_KEY, S3_SECRET_KEY];

/** firebase-functions returns an empty string for a missing parameter. */
function requireValue(parameter: Parameter): string {
  const value = parameter.value().trim();
  if (value === '') {
    throw new Error(`Configuration parameter ${parameter.name} is not set`);
  }
  return value;
}

function requireUrl(parameter: Parameter): string {
  const value = requireValue(parameter);
  if (!/^https?:\/\//.test(value) || !URL.canParse(value)) {
    throw new Error(`Configuration parameter ${parameter.name} must be an HTTP or HTTPS URL`);
  }
  return value;
}

export function getHashSecret(): string {
  return requireValue(HASH_SECRET);
}

export function getSmsGatewayConfig(): SmsGatewayConfig {
  const url = requireUrl(SMS_GATEWAY_URL);
  const apiKey = requireValue(SMS_GATEWAY_API_KEY);
  try {
    return parseGatewayConfig(url, apiKey, JSON.parse(SMS_GATEWAY_REQUEST.value() || '{}'));
  } catch (error) {
    throw new Error(`Invalid SMS_GATEWAY_* configuration: ${(error as Error).message}`, {
      cause: error,
    });
  }
}

export function getS3Config(): S3Config {
  const bucketNames = {public: requireValue(S3_BUCKET), private: requireValue(S3_PRIVATE_BUCKET)};
  if (bucketNames.private === bucketNames.public) {
    throw new Error('Configuration parameter S3_PRIVATE_BUCKET must differ from S3_BUCKET');
  }
  return {
    endpoint: requireUrl(S3_ENDPOINT),
    region: requireValue(S3_REGION),
    bucketNames,
    accessKey: requireValue(S3_ACCESS_KEY),
    secretKey: requireValue(S3_SECRET_KEY),
  };
}

export function validateConfig(): void {
  getHashSecret();
  getSmsGatewayConfig();
  getS3Config();
}
