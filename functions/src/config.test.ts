import {validateConfig} from './config';

const ENVIRONMENT = {
  HASH_SECRET: 'hash-secret',
  SMS_GATEWAY_URL: 'https://sms.example.com/send',
  SMS_GATEWAY_API_KEY: 'api-key',
  S3_ENDPOINT: 'https://s3.example.com',
  S3_REGION: 'us-east-1',
  S3_BUCKET: 'images',
  S3_PRIVATE_BUCKET: 'private-images',
  S3_ACCESS_KEY: 'access-key',
  S3_SECRET_KEY: 'secret-key',
};

afterEach(() => jest.restoreAllMocks());

describe('validateConfig', () => {
  it('accepts a complete configuration', () => {
    jest.replaceProperty(process, 'env', ENVIRONMENT);

    expect(validateConfig).not.toThrow();
  });

  it.each(Object.keys(ENVIRONMENT))('names %s when it is empty', name => {
    jest.replaceProperty(process, 'env', {...ENVIRONMENT, [name]: ''});

    expect(validateConfig).toThrow(`Configuration parameter ${name} is not set`);
  });

  it('rejects an S3_PRIVATE_BUCKET that equals S3_BUCKET', () => {
    jest.replaceProperty(process, 'env', {...ENVIRONMENT, S3_PRIVATE_BUCKET: 'images'});

    expect(validateConfig).toThrow('S3_PRIVATE_BUCKET must differ from S3_BUCKET');
  });

  it.each(['{form', '{"method": "SEND"}'])('rejects the SMS_GATEWAY_REQUEST %s', value => {
    jest.replaceProperty(process, 'env', {...ENVIRONMENT, SMS_GATEWAY_REQUEST: value});

    expect(validateConfig).toThrow('Invalid SMS_GATEWAY_* configuration');
  });

  it('rejects an S3_ENDPOINT without a scheme', () => {
    jest.replaceProperty(process, 'env', {...ENVIRONMENT, S3_ENDPOINT: 's3.example.com:9000'});

    expect(validateConfig).toThrow('S3_ENDPOINT must be an HTTP or HTTPS URL');
  });
});
