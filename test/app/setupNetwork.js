// Gives the Firebase SDK real HTTP under the React Native preset, which has no network layer.
const {Agent} = require('node:http');
const NodeXmlHttpRequest = require('xhr2');
const {recordRegistration, runAfterActions} = require('./listenerRace');

process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
NodeXmlHttpRequest.nodejsSet({httpAgent: new Agent({keepAlive: false})});

globalThis.XMLHttpRequest = function createRequest() {
  const request = new NodeXmlHttpRequest();
  // xhr2 logs a warning for the empty-string body that Firestore sends with a GET.
  const sendBody = body => NodeXmlHttpRequest.prototype.send.call(request, body || undefined);
  request.send = body => {
    if (String(body).includes('addTarget')) {
      request.addEventListener('loadend', recordRegistration);
      runAfterActions(() => request.readyState === request.OPENED && sendBody(body));
    } else {
      sendBody(body);
    }
  };
  return request;
};
