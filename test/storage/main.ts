import {it} from 'node:test';
import {program} from 'commander';
import {getS3Config} from '../../functions/src/config';
import {createS3ObjectStorage} from '../../functions/src/media/s3ObjectStorage';
import {defineStorageContract} from './storageContract';

function runContract(address: string) {
  process.env.S3_ENDPOINT = address;
  const config = getS3Config();
  defineStorageContract(it, {
    createStorage: clock => createS3ObjectStorage(() => config, clock),
    getBucketUrl: bucket => new URL(config.bucketNames[bucket], config.endpoint).href,
  });
}

program
  .name('npm run test:storage --')
  .description(
    'Runs the storage contract against the buckets that S3_BUCKET, S3_PRIVATE_BUCKET, S3_REGION, S3_ACCESS_KEY and S3_SECRET_KEY configure.',
  )
  .argument('<address>', "the S3 server's origin, such as https://s3.example.com")
  .action(runContract)
  .parseAsync()
  .catch(error => program.error(`error: ${error.message}`));
