import {text} from 'node:stream/consumers';
import {AppError} from '@havali/domain';
import {startLoopbackServer} from '../../test/support/loopbackServer';
import {MultipartXmlHttpRequest} from '../../test/support/MultipartXmlHttpRequest';
import {createHttpMediaStore} from './httpMediaStore';

const IMAGE = {uri: 'file:///photo.jpg'};

globalThis.XMLHttpRequest = MultipartXmlHttpRequest;

/** The loopback server answers its requests with `statuses`, in order. */
async function setUpMediaStore(statuses: number[], options = {}) {
  const requestBodies: string[] = [];
  const url = await startLoopbackServer(async (request, response) => {
    requestBodies.push(await text(request));
    response.writeHead(statuses[requestBodies.length - 1]).end();
  });
  const mediaStore = createHttpMediaStore({
    async createUpload(kind) {
      const fileKey = `${kind}/attempt-${requestBodies.length + 1}`;
      return {fileKey, form: {url, fields: {key: fileKey}}};
    },
    completeUpload: jest.fn(),
    readUploadFile: async () => ({byteCount: 5_242_880, formValue: new Blob(['JPEG bytes'])}),
    mediaBaseUrl: url,
    retryDelayMs: 1,
    ...options,
  });
  return {mediaStore, requestBodies};
}

it('posts the presigned fields before the file', async () => {
  const {mediaStore, requestBodies} = await setUpMediaStore([204]);

  await mediaStore.upload(IMAGE, 'profile');

  expect(requestBodies).toEqual([
    expect.stringMatching(/name="key"\s+profile\/attempt-1.*name="file".*JPEG bytes/s),
  ]);
});

it('returns the file key of the attempt that succeeds', async () => {
  const {mediaStore} = await setUpMediaStore([500, 403, 503, 204]);

  expect(await mediaStore.upload(IMAGE, 'profile')).toBe('profile/attempt-4');
});

it('completes only the attempt that succeeds', async () => {
  const completeUpload = jest.fn();
  const {mediaStore} = await setUpMediaStore([500, 204], {completeUpload});

  await mediaStore.upload(IMAGE, 'profile');

  expect(completeUpload.mock.calls.map(([fileKey]) => fileKey)).toEqual(['profile/attempt-2']);
});

it('rejects with uploadFailed after 3 retries', async () => {
  const {mediaStore, requestBodies} = await setUpMediaStore([500, 500, 500, 500, 204]);

  await expect(mediaStore.upload(IMAGE, 'profile')).rejects.toMatchObject({code: 'uploadFailed'});
  expect(requestBodies).toHaveLength(4);
});

it('rejects a file above 5 MB without sending it', async () => {
  const {mediaStore, requestBodies} = await setUpMediaStore([204], {
    readUploadFile: async () => ({byteCount: 5_242_881}),
  });

  await expect(mediaStore.upload(IMAGE, 'profile')).rejects.toMatchObject({code: 'fileTooLarge'});
  expect(requestBodies).toEqual([]);
});

it.each([
  ['unreachable', 4, 'uploadFailed'],
  ['rateLimited', 1, 'rateLimited'],
])(
  'on %s from createUpload, makes %i attempts and rejects with %s',
  async (code, expectedCallCount, expectedCode) => {
    const createUpload = jest.fn().mockRejectedValue(new AppError(code, 'createUpload failed'));
    const {mediaStore} = await setUpMediaStore([], {createUpload});

    await expect(mediaStore.upload(IMAGE, 'profile')).rejects.toMatchObject({code: expectedCode});
    expect(createUpload).toHaveBeenCalledTimes(expectedCallCount);
  },
);
