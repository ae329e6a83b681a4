import {PUBLIC_MEDIA_KINDS} from '@havali/domain';
import {createS3Client, type S3Config} from '../functions/src/media/s3ObjectStorage';

/** Creates the bucket if it is missing, and allows anonymous reads of the public kinds only. */
export async function prepareBucket(config: S3Config): Promise<void> {
  const {bucket, region} = config;
  const client = createS3Client(config);
  if (!(await client.bucketExists(bucket))) {
    await client.makeBucket(bucket, region);
  }
  const statement = {
    Effect: 'Allow',
    Principal: '*',
    Action: ['s3:GetObject'],
    Resource: PUBLIC_MEDIA_KINDS.map(kind => `arn:aws:s3:::${bucket}/${kind}/*`),
  };
  await client.setBucketPolicy(
    bucket,
    JSON.stringify({Version: '2012-10-17', Statement: [statement]}),
  );
}
