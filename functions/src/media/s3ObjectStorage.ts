import {
  IMAGE_CONTENT_TYPE,
  MAX_IMAGE_BYTE_COUNT,
  SECOND_MS,
  SIGNED_URL_TTL_MS,
  UPLOAD_FORM_TTL_MS,
} from '@havali/domain';
import {Client, S3Error} from 'minio';
import type {Clock, ObjectStorage} from '../core/dependencies';

export interface S3Config {
  /** The server's origin, such as `https://s3.example.com`. */
  endpoint: string;
  region: string;
  bucket: string;
  accessKey: string;
  secretKey: string;
}

export function createS3Client({endpoint, region, accessKey, secretKey}: S3Config): Client {
  const {protocol, hostname, port} = new URL(endpoint);
  return new Client({
    endPoint: hostname,
    port: port ? Number(port) : undefined,
    useSSL: protocol === 'https:',
    region,
    accessKey,
    secretKey,
  });
}

/** `getConfig` is called on each use, because Cloud Functions resolves secrets at run time only. */
export function createS3ObjectStorage(getConfig: () => S3Config, clock: Clock): ObjectStorage {
  function openBucket(): {client: Client; bucket: string} {
    const config = getConfig();
    return {client: createS3Client(config), bucket: config.bucket};
  }

  return {
    async createUploadForm(fileKey) {
      const {client, bucket} = openBucket();
      const policy = client.newPostPolicy();
      policy.setBucket(bucket);
      policy.setKey(fileKey);
      policy.setContentType(IMAGE_CONTENT_TYPE);
      policy.setContentLengthRange(1, MAX_IMAGE_BYTE_COUNT);
      policy.setExpires(new Date(clock.now() + UPLOAD_FORM_TTL_MS));
      const {postURL, formData} = await client.presignedPostPolicy(policy);
      return {url: postURL, fields: formData};
    },

    async createSignedUrl(fileKey) {
      const {client, bucket} = openBucket();
      const ttlSeconds = SIGNED_URL_TTL_MS / SECOND_MS;
      return client.presignedGetObject(bucket, fileKey, ttlSeconds, {}, new Date(clock.now()));
    },

    async hasObject(fileKey) {
      const {client, bucket} = openBucket();
      try {
        await client.statObject(bucket, fileKey);
        return true;
      } catch (error) {
        if (error instanceof S3Error && error.code === 'NotFound') {
          return false;
        }
        throw error;
      }
    },

    async copyObject(sourceKey, destinationKey) {
      const {client, bucket} = openBucket();
      await client.copyObject(bucket, destinationKey, `/${bucket}/${sourceKey}`);
    },

    async deleteObject(fileKey) {
      const {client, bucket} = openBucket();
      await client.removeObject(bucket, fileKey);
    },
  };
}
