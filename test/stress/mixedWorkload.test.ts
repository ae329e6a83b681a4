import {randomUUID} from 'node:crypto';
import {
  DAY_MS,
  FUNCTIONS_REGION,
  decodeListingShard,
  getGroupIndexKey,
  type CallableName,
} from '@havali/domain';
import {initializeApp} from 'firebase/app';
import {getAuth, signInWithCustomToken} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore';
import {getFunctions} from 'firebase/functions';
import pRetry from 'p-retry';
import {callFunction} from '../../src/services/api/callFunction';
import {fetchIndexReplica} from '../../src/services/api/listingsApi';
import {fetchProvider, fetchProviderContent} from '../../src/services/api/providerPageApi';
import type {FirebaseClients} from '../../src/services/firebaseClients';
import {connectTestBackend, createTestProject, deleteFirebaseApps} from '../app/testBackend';
import {AGENDA_ENTRY_VALUES, FORM_VALUES} from '../support/followUpContext';
import {ADDRESS_VALUES} from '../support/followUpFixtures';

const PROVIDER_COUNT = 10;
/** Each provider has one customer per rating, which makes 50 users. */
const RATINGS = [2, 3, 4, 5];
const STATED_DETAILS = {prices: [], experienceYearCount: 12, warrantyMonthCount: 6, gender: 'male'};

const {firebase, backend} = createTestProject();

/** Repeats a request as a user who presses Retry does; the earlier attempt may still commit. */
function retryWhileUnreachable<Result>(sendRequest: () => Promise<Result>) {
  return pRetry(sendRequest, {
    retries: 3,
    shouldRetry: ({code}) => code === 'unreachable',
  });
}

function callWithRetry(client: FirebaseClients, name: CallableName, input: object) {
  return retryWhileUnreachable(() => callFunction(client, name, input));
}

/** Signs in on a client of its own, as on a separate phone. */
async function signInClient(customToken: string) {
  const {options} = firebase.auth.app;
  const app = initializeApp(options, randomUUID());
  const client = {
    auth: getAuth(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
    firestore: getFirestore(app),
    publicFirestore: getFirestore(initializeApp(options, randomUUID())),
  };
  connectTestBackend(client);
  await pRetry(() => signInWithCustomToken(client.auth, customToken), {retries: 3});
  return client;
}

async function registerCustomer(phone: string) {
  await callWithRetry(firebase, 'requestCode', {phone, language: 'en'});
  const sms = (await backend.readSmsMessages()).find(message => message.phone === phone);
  const [code] = sms.text.match(/\d{6}/);
  const {token} = await callWithRetry(firebase, 'verifyCode', {phone, code, displayName: 'Sara'});
  return signInClient(token);
}

async function fetchListingEntries(client: FirebaseClients) {
  const replica = await fetchIndexReplica(client, getGroupIndexKey('tehran', 'plumbing'));
  return Object.values(replica.rowsJsonByShardId).flatMap(rowsJson =>
    decodeListingShard(rowsJson, 'tehran'),
  );
}

async function runTask(customer: FirebaseClients, owner: FirebaseClients, providerId: string) {
  // Each of the customer's documents is in another collection, so they can share one id.
  const id = customer.auth.currentUser.uid;
  const scheduledAt = Date.now() + DAY_MS;
  await retryWhileUnreachable(() => fetchListingEntries(customer));
  await retryWhileUnreachable(() => fetchProvider(customer, providerId));
  await retryWhileUnreachable(() => fetchProviderContent(customer, providerId));
  await callWithRetry(customer, 'setProviderSaved', {providerId, isSaved: true});
  await callWithRetry(customer, 'logContactEvent', {
    id,
    providerId,
    installationId: id,
    at: Date.now(),
  });
  await callWithRetry(customer, 'checkFollowUpEligibility', {providerId});
  await callWithRetry(customer, 'createFollowUp', {
    ...FORM_VALUES,
    id,
    providerId,
    scheduledAt,
    address: ADDRESS_VALUES,
  });
  await callWithRetry(owner, 'confirmFollowUp', {id, revision: 1});
  await callWithRetry(customer, 'checkNotifications', {linkedFollowUpIds: [id]});
  await callWithRetry(owner, 'saveAgendaEntry', {...AGENDA_ENTRY_VALUES, id, scheduledAt});
  await callWithRetry(customer, 'sendSupportMessage', {id, text: 'Please add Shiraz.'});
  await callWithRetry(customer, 'markFollowUpDone', {id});
}

async function runProviderWorkload(providerIndex: number) {
  const providerId = `provider-${providerIndex}`;
  const owner = await signInClient(await backend.createCustomToken(`owner-${providerIndex}`));
  const customerWorkloads = RATINGS.map(async rating => {
    const customer = await registerCustomer(`093500000${providerIndex}${rating}`);
    await runTask(customer, owner, providerId);
    const review = await callWithRetry(customer, 'submitReview', {
      providerId,
      rating,
      text: 'Arrived on time.',
    });
    await callWithRetry(owner, 'replyToReview', {reviewId: review.id, reply: 'Thank you.'});
    await callWithRetry(owner, 'updateAvailability', {workingHours: null, isAway: true});
    await callWithRetry(owner, 'updateStatedDetails', STATED_DETAILS);
  });
  await Promise.all(customerWorkloads);
}

describe('50 concurrent users, whose providers share one listing shard', () => {
  beforeAll(async () => {
    for (let index = 0; index < PROVIDER_COUNT; index++) {
      await backend.insertProvider({id: `provider-${index}`, userId: `owner-${index}`});
    }
    await Promise.all(
      Array.from({length: PROVIDER_COUNT}, (_, index) => runProviderWorkload(index)),
    );
  });

  afterAll(deleteFirebaseApps);

  it.each([
    ['contactEvents', 40, {customerId: expect.any(String)}],
    ['followUps', 40, {state: 'Done', revision: 1}],
    ['agendaEntries', 40, {title: 'Install a radiator'}],
    ['supportMessages', 40, {text: 'Please add Shiraz.'}],
    ['doneMarkers', 40, {dueAt: expect.any(Number)}],
    ['reviews', 40, {hasDoneFollowUp: false, reply: 'Thank you.'}],
  ])('leave in %s exactly %i documents', async (collectionName, expectedCount, expectedFields) => {
    expect(await backend.readCollection(collectionName)).toMatchObject(
      Array(expectedCount).fill(expectedFields),
    );
  });

  it("leave one notification per review, and one for each follow-up's last change", async () => {
    const notifications = await backend.readCollection('notifications');

    expect(notifications.map(({kind}) => kind).sort()).toEqual([
      ...Array(40).fill('followUpDone'),
      ...Array(40).fill('reviewReceived'),
    ]);
  });

  it('leave provider aggregates that equal a recount', async () => {
    expect(await backend.readCollection('providers')).toMatchObject(
      Array(10).fill({
        ratingAvg: 3.5,
        reviewCount: 4,
        ratingCounts: [0, 1, 1, 1, 1],
        doneFollowUpCount: 0,
      }),
    );
  });

  it('leave call statistics that equal a recount', async () => {
    const statistics = await backend.readCollection('callStatistics');

    const callerCounts = statistics.map(({callerCountsByDay}) =>
      Object.values(callerCountsByDay).reduce((sum, count) => sum + count),
    );

    expect(callerCounts).toEqual(Array(10).fill(4));
  });

  it('lose no change to the listing index', async () => {
    expect(await fetchListingEntries(firebase)).toMatchObject(
      Array(10).fill({ratingAvg: 3.5, reviewCount: 4, isAway: true, gender: 'male'}),
    );
  });

  it('lose no saved provider', async () => {
    const users = await backend.readCollection('users');

    expect(users.flatMap(user => user.savedProviderIds)).toHaveLength(40);
  });
});
