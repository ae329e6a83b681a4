import {once} from 'node:events';
import express from 'express';
import {defineStorageContract} from '../../test/storage/storageContract';
import {createDevObjectStorage} from '../backend/devObjectStorage';
import {DEV_HOST} from '../ports';
import {createStorageRouter} from './storageRouter';
import {BUCKET_PATHS} from './storageSignature';

describe('the storage stand-in', () => {
  let server;

  function getOrigin() {
    return `http://${DEV_HOST}:${server.address().port}`;
  }

  beforeAll(async () => {
    server = express().use(createStorageRouter()).listen(0, DEV_HOST);
    await once(server, 'listening');
  });

  afterAll(() => once(server.close(), 'close'));

  defineStorageContract(it, {
    createStorage: clock => createDevObjectStorage(getOrigin(), clock),
    getBucketUrl: bucket => getOrigin() + BUCKET_PATHS[bucket],
  });
});
