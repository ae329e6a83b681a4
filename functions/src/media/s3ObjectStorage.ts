import {buffer} from 'node:stream/consumers';
import {
  IMAGE_CONTENT_TYPE,
  MAX_IMAGE_BYTE_COUNT,
  SECOND_MS,
  SIGNED_URL_TTL_MS,
  UPLOAD_FORM_TTL_MS,
} from '@havali/domain';
import {Client, S3Error} from 'minio';
import type {Clock} from '../core/dependencies';
import type {Bucket, ObjectStorage} from './objectStorage';

export interface S3Config {
  /** The server's origin, such as `https://s3.example.com`. */
  endpoint: string;
  region: string;
  bucketNames: Record<Bucket, string>;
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
  function openBucket(bucket: Bucket): {client: Client; bucketName: string} {
    const config = getConfig();
    return {client: createS3Client(config), bucketName: config.bucketNames[bucket]};
  }

  return {
    async createUploadForm(key) {
      const {client, bucketName} = openBucket('private');
      const policy = client.newPostPolicy();
      policy.setBucket(bucketName);
      policy.setKey(key);
      policy.setContentType(IMAGE_CONTENT_TYPE);
      policy.setContentLengthRange(1, MAX_IMAGE_BYTE_COUNT);
      policy.setExpires(new Date(clock.now() + UPLOAD_FORM_TTL_MS));
      const {postURL, formData} = await client.presignedPostPolicy(policy);
      return {url: postURL, fields: formData};
    },

    async createSignedUrl(key) {
      const {client, bucketName} = openBucket('private');
      const ttlSeconds = SIGNED_URL_TTL_MS / SECOND_MS;
      return client.presignedGetObject(bucketName, key, ttlSeconds, {}, new Date(clock.now()));
    },

    async writePrivateObject({key, content, contentType}) {
      const {client, bucketName} = openBucket('private');
      await client.putObject(bucketName, key, content, content.length, {
        'Content-Type': contentType,
      });
    },

    async publishObject(key) {
      const {client, bucketName} = openBucket('public');
      await client.copyObject(bucketName, key, `/${getConfig().bucketNames.private}/${key}`);
    },

    async hasObject(bucket, key) {
      const {client, bucketName} = openBucket(bucket);
      try {
        await client.statObject(bucketName, key);
        return true;
      } catch (error) {
        if (error instanceof S3Error && error.code === 'NotFound') {
          return false;
        }
        throw error;
      }
    },

    async readObject(bucket, key) {
      const {client, bucketName} = openBucket(bucket);
      return buffer(await client.getObject(bucketName, key));
    },

    async *listObjects(bucket, prefix) {
      const {client, bucketName} = openBucket(bucket);
      for await (const {name, lastModified} of client.listObjectsV2(bucketName, prefix, true)) {
        yield {key: name, modifiedAt: lastModified.getTime()};
      }
    },

    async deleteObject(bucket, key) {
      const {client, bucketName} = openBucket(bucket);
      await client.removeObject(bucketName, key);
    },
  };
}
