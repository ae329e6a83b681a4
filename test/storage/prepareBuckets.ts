// These tests create buckets and expose them, so only .ci/test-storage runs them, on its temporary server.
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {it} from 'node:test';
import {prepareBuckets} from '../../admin/prepareBucket';
import {getS3Config} from '../../functions/src/config';
import {createS3Client} from '../../functions/src/media/s3ObjectStorage';

const bucketNames = {public: `public-${randomUUID()}`, private: `private-${randomUUID()}`};
const config = {...getS3Config(), bucketNames};
const client = createS3Client(config);

async function allowAnonymousReads(bucketName: string, keyPattern: string) {
  if (!(await client.bucketExists(bucketName))) {
    await client.makeBucket(bucketName);
  }
  const statement = {
    Effect: 'Allow',
    Principal: '*',
    Action: ['s3:GetObject'],
    Resource: [`arn:aws:s3:::${bucketName}/${keyPattern}`],
  };
  await client.setBucketPolicy(
    bucketName,
    JSON.stringify({Version: '2012-10-17', Statement: [statement]}),
  );
}

for (const keyPattern of ['*', 'identity/*', 'license/*', 'staging/*']) {
  it(`fails when ${keyPattern} of the private bucket can be read anonymously`, async () => {
    await allowAnonymousReads(bucketNames.private, keyPattern);

    await assert.rejects(prepareBuckets(config), /S3_PRIVATE_BUCKET .* without credentials/);
  });
}

it('keeps the access settings of a wholly public bucket', async () => {
  await allowAnonymousReads(bucketNames.public, '*');
  const expectedPolicy = await client.getBucketPolicy(bucketNames.public);

  await prepareBuckets({
    ...config,
    bucketNames: {...getS3Config().bucketNames, public: bucketNames.public},
  });

  assert.equal(await client.getBucketPolicy(bucketNames.public), expectedPolicy);
});
