import {once} from 'node:events';
import express from 'express';
import {defineStorageContract} from '../../test/storage/storageContract';
import {createDevObjectStorage} from '../backend/devObjectStorage';
import {DEV_HOST} from '../ports';
import {createStorageRouter} from './storageRouter';

describe('the storage stand-in', () => {
  let server;

  function getBucketUrl() {
    return `http://${DEV_HOST}:${server.address().port}/storage`;
  }

  beforeAll(async () => {
    server = express().use('/storage', createStorageRouter()).listen(0, DEV_HOST);
    await once(server, 'listening');
  });

  afterAll(() => once(server.close(), 'close'));

  defineStorageContract(it, {
    createStorage: clock => createDevObjectStorage(getBucketUrl(), clock),
    getBucketUrl,
  });
});
