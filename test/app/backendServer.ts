// Serves the real functions on one Firestore emulator project per test, so that screen tests run in
// parallel on their own data. The Functions emulator serves a single project only.
import {once} from 'node:events';
import express from 'express';
import {initializeApp} from 'firebase-admin/app';
import {getAuth, type Auth} from 'firebase-admin/auth';
import {createEmulatorFirestore} from '../../dev/backend/emulatorFirestore';
import {FakeObjectStorage} from '../../dev/fakes/FakeObjectStorage';
import {FakeSmsSender} from '../../dev/fakes/FakeSmsSender';
import {DEV_HOST, DEV_PROJECT_ID} from '../../dev/ports';
import {createContext} from '../../functions/src/core/context';
import {createFunctions} from '../../functions/src/createFunctions';
import {createFirestorePushSender} from '../../functions/src/notifications/firestorePushSender';
import '../support/emulatorEnvironment';
import * as backendActions from './backendActions';

function createProject(projectId: string, auth: Auth) {
  const firestore = createEmulatorFirestore(initializeApp({projectId}, projectId));
  const clock = {now: Date.now};
  const context = createContext({
    firestore,
    auth,
    clock,
    smsSender: new FakeSmsSender(),
    pushSender: createFirestorePushSender(firestore, clock),
    objectStorage: new FakeObjectStorage(),
    getHashSecret: () => 'test-secret',
  });
  return {context, functions: createFunctions(context)};
}

export async function startBackendServer() {
  // The Auth emulator issues every client's tokens for its default project.
  const auth = getAuth(initializeApp({projectId: DEV_PROJECT_ID}));
  const projects = new Map();

  function getProject(projectId: string) {
    if (!projects.has(projectId)) {
      projects.set(projectId, createProject(projectId, auth));
    }
    return projects.get(projectId);
  }

  const server = express()
    .use(express.json({limit: '32mb'}))
    .post('/:projectId/actions/:name', async ({params, body}, response) => {
      const result = await backendActions[params.name](
        getProject(params.projectId).context,
        ...body,
      );
      response.json({result});
    })
    .post(
      ['/:projectId/:region/:name', '/:projectId/:region/:name/:callableName'],
      (request, response) =>
        getProject(request.params.projectId).functions[request.params.name](request, response),
    )
    .listen(0, DEV_HOST);
  // A Jest worker that is busy compiling would reuse a connection that the server has since closed.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  return server;
}
