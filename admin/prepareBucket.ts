import {MEDIA_KINDS, PUBLIC_MEDIA_KINDS} from '@havali/domain';
import {createFileKey} from '../functions/src/media/createUpload';
import {createS3Client, type S3Config} from '../functions/src/media/s3ObjectStorage';
import {getStagingKey} from '../functions/src/media/uploads';

const TEST_CONTENT = 'prepare-bucket';

function createPublicPolicy(bucketName: string): string {
  const statement = {
    Effect: 'Allow',
    Principal: '*',
    Action: ['s3:GetObject'],
    Resource: PUBLIC_MEDIA_KINDS.map(kind => `arn:aws:s3:::${bucketName}/${kind}/*`),
  };
  return JSON.stringify({Version: '2012-10-17', Statement: [statement]});
}

/** Writes a temporary object at `key`, and requests it without credentials. */
async function isAnonymouslyReadable(
  config: S3Config,
  bucketName: string,
  key: string,
): Promise<boolean> {
  const client = createS3Client(config);
  await client.putObject(bucketName, key, TEST_CONTENT);
  try {
    const response = await fetch(new URL(`/${bucketName}/${key}`, config.endpoint));
    return (await response.text()) === TEST_CONTENT;
  } finally {
    await client.removeObject(bucketName, key);
  }
}

/** Tests every prefix, because a policy can expose one alone. */
async function assertBucketPrivate(config: S3Config): Promise<void> {
  const bucketName = config.bucketNames.private;
  for (const key of [...MEDIA_KINDS.map(createFileKey), getStagingKey(createFileKey('identity'))]) {
    if (await isAnonymouslyReadable(config, bucketName, key)) {
      throw new Error(
        `S3_PRIVATE_BUCKET ${bucketName} served ${key} without credentials; disable its public access`,
      );
    }
  }
}

async function isBucketPublic(config: S3Config): Promise<boolean> {
  const results = await Promise.all(
    PUBLIC_MEDIA_KINDS.map(kind =>
      isAnonymouslyReadable(config, config.bucketNames.public, createFileKey(kind)),
    ),
  );
  return results.every(Boolean);
}

/** Throws unless both buckets accept writes and only the public one can be read anonymously. */
export async function assertBucketAccess(config: S3Config): Promise<void> {
  await assertBucketPrivate(config);
  if (!(await isBucketPublic(config))) {
    throw new Error(
      `S3_BUCKET ${config.bucketNames.public} refuses anonymous reads; enable its public access`,
    );
  }
}

/** Creates the missing buckets, and checks their access. */
export async function prepareBuckets(config: S3Config): Promise<void> {
  const {bucketNames, region} = config;
  const client = createS3Client(config);
  for (const bucketName of Object.values(bucketNames)) {
    if (!(await client.bucketExists(bucketName))) {
      await client.makeBucket(bucketName, region);
    }
  }
  // On a service without bucket policies, the operator makes the whole bucket public beforehand.
  if (!(await isBucketPublic(config))) {
    await client.setBucketPolicy(bucketNames.public, createPublicPolicy(bucketNames.public));
  }
  await assertBucketAccess(config);
}
