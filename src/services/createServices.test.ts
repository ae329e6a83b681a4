import {createTestProject, deleteFirebaseApps} from '../../test/app/testBackend';
import {createServices} from './createServices';

afterEach(deleteFirebaseApps);

it('sends no request for an upload that is aborted while its file is read', async () => {
  const controller = new AbortController();
  const {mediaStore} = createServices({
    firebase: createTestProject().firebase,
    device: {},
    async readUploadFile() {
      controller.abort();
      return {byteCount: 4};
    },
  });
  const sendRequest = jest.spyOn(globalThis, 'fetch');

  await Promise.allSettled([mediaStore.upload({}, 'identity', {signal: controller.signal})]);

  expect(sendRequest).not.toHaveBeenCalled();
});
