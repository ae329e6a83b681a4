const sendRequest = globalThis.fetch;
const TestXmlHttpRequest = globalThis.XMLHttpRequest;

afterEach(() => {
  globalThis.fetch = sendRequest;
  globalThis.XMLHttpRequest = TestXmlHttpRequest;
});

/** Passes the next request whose URL contains `urlPart` to `handleRequest` instead of the network. */
function interceptRequest(urlPart: string, handleRequest: typeof fetch) {
  globalThis.fetch = (url, options) => {
    if (!String(url).includes(urlPart)) {
      return sendRequest(url, options);
    }
    globalThis.fetch = sendRequest;
    return handleRequest(url, options);
  };
}

export function failNextRequest(urlPart: string) {
  interceptRequest(urlPart, () => Promise.reject(new TypeError('Network request failed')));
}

/** Answers in place of the server with an `AppError` that has `details`. */
export function refuseNextRequest(urlPart: string, details: {code: string; retryAfterMs?: number}) {
  const error = {status: 'FAILED_PRECONDITION', message: 'Refused by the test', details};
  interceptRequest(urlPart, async () => new Response(JSON.stringify({error}), {status: 400}));
}

/** The server never receives the request, and the app never receives a response. */
export function dropNextRequest(urlPart: string) {
  interceptRequest(urlPart, () => new Promise(() => {}));
}

/** The server handles the request, but the app never receives the response. */
export function dropNextResponse(urlPart: string) {
  interceptRequest(urlPart, async (url, options) => {
    await sendRequest(url, options);
    return new Promise(() => {});
  });
}

/** The server receives the request when the returned function is called. */
export function deferNextRequest(urlPart: string) {
  let resumeRequest: () => void;
  const resumption = new Promise<void>(resolve => (resumeRequest = resolve));
  interceptRequest(urlPart, (url, options) => resumption.then(() => sendRequest(url, options)));
  return resumeRequest;
}

/** Fails every request whose URL contains `urlPart`, until the returned function is called. */
export function failRequests(urlPart: string, {isHandledByServer = false} = {}) {
  globalThis.fetch = async (url, options) => {
    if (!String(url).includes(urlPart)) {
      return sendRequest(url, options);
    }
    if (isHandledByServer) {
      await sendRequest(url, options);
    }
    throw new TypeError('Network request failed');
  };
  return () => {
    globalThis.fetch = sendRequest;
  };
}

/** Starts each long poll of the Firestore listeners 2 s late, so that a write overtakes their snapshots. */
export function delayListenerSnapshots() {
  globalThis.XMLHttpRequest = function createDelayedRequest() {
    const request = new TestXmlHttpRequest();
    const {open: openRequest, send: sendBody} = request;
    request.open = (method, url, ...options) => {
      if (method === 'GET' && url.includes('/Listen/')) {
        request.send = body =>
          setTimeout(() => request.readyState === request.OPENED && sendBody(body), 2000);
      }
      openRequest.call(request, method, url, ...options);
    };
    return request;
  };
}
