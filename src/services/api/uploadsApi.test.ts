import {EventEmitter, once} from 'node:events';
import {startLoopbackServer} from '../../../test/support/loopbackServer';
import {MultipartXmlHttpRequest} from '../../../test/support/MultipartXmlHttpRequest';
import {postUploadForm} from './uploadsApi';

globalThis.XMLHttpRequest = MultipartXmlHttpRequest;

beforeEach(() => jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']}));
afterEach(() => jest.useRealTimers());

/** Returns once the loopback server holds the request unanswered. */
async function startPost() {
  const serverEvents = new EventEmitter();
  const url = await startLoopbackServer((_request, response) =>
    serverEvents.emit('request', response),
  );
  const onProgress = jest.fn();
  const result = postUploadForm({url, fields: {}}, {formValue: new Blob(['JPEG'])}, {onProgress});
  const [response] = await once(serverEvents, 'request');
  return {result, response, onProgress, upload: MultipartXmlHttpRequest.latestRequest.upload};
}

describe('postUploadForm', () => {
  it('reports the sent fraction', async () => {
    const {result, response, onProgress, upload} = await startPost();

    upload.onprogress({loaded: 1, total: 4});
    response.end();

    await result;
    expect(onProgress.mock.calls).toEqual([[0.25]]);
  });

  it('aborts after 60 s without progress', async () => {
    const {result} = await startPost();

    jest.advanceTimersByTime(60_000);

    await expect(result).rejects.toMatchObject({code: 'unreachable'});
  });

  it('continues beyond 60 s while it makes progress', async () => {
    const {result, response, upload} = await startPost();

    jest.advanceTimersByTime(59_000);
    upload.onprogress({loaded: 1, total: 4});
    jest.advanceTimersByTime(59_000);
    response.end();

    await expect(result).resolves.toBeUndefined();
  });
});
