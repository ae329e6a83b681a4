import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  getTehranDayStart,
  type EpochMs,
  type ProviderProfile,
} from '@havali/domain';
import {logContactEvent} from '../../../functions/src/contacts/logContactEvent';
import type {Context} from '../../../functions/src/core/context';
import {getUploadReference} from '../../../functions/src/media/uploads';
import {submitReview} from '../../../functions/src/reviews/submitReview';
import {appendMessage} from '../../../functions/src/support/supportThreads';
import {FakeClock} from '../../fakes/FakeClock';
import {DEV_HOST} from '../../ports';
import {TEST_LOGINS} from '../../testLogins';
import {createIdentityDocument, createLicenses} from '../providerDocuments';
import {createUser, writeUsers} from '../users';
import {writeInBatches} from '../writeDocuments';
import {listScenarioCallTimes} from './calls';
import {createScenarioCustomers} from './customers';
import {writeScenarioFollowUps} from './followUps';
import type {ScenarioProviders} from './providers';

const SUPPORT_MESSAGES = [
  {fromSupport: false, text: 'سلام، برای تعمیر چرخ خیاطی هم متخصص دارید؟'},
  {fromSupport: true, text: 'سلام، بله. در دستهٔ «لوازم خانگی» پیدایش می‌کنید.'},
  {fromSupport: false, text: 'پیدا کردم، ممنون!'},
];

function createContextAt(context: Context, time: EpochMs): Context {
  return {...context, clock: new FakeClock(time)};
}

async function createAuthUsers({auth}: Context): Promise<void> {
  for (const {userId} of Object.values(TEST_LOGINS)) {
    await auth.createUser({uid: userId});
  }
  await auth.setCustomUserClaims(TEST_LOGINS.admin.userId, {admin: true});
}

/** Records the ownership that lets a provider view its identity and license images. */
function writeUploads(context: Context, providers: ProviderProfile[]): Promise<void> {
  const documents = providers.flatMap(provider => [
    createIdentityDocument(provider),
    ...createLicenses(provider),
  ]);
  return writeInBatches(context.firestore, documents, (batch, {fileKey, userId}) =>
    batch.set(getUploadReference(context, fileKey), {
      fileKey,
      userId,
      state: 'Attached',
      deleteAt: null,
    }),
  );
}

/** Each call comes from another guest, and passes through the callable that keeps the statistics. */
async function writeCalls(context: Context, providerId: string): Promise<void> {
  await Promise.all(
    listScenarioCallTimes(context.clock.now()).map((at, index) =>
      logContactEvent(
        createContextAt(context, at),
        {userId: null, isAdmin: false, ipAddress: `192.0.2.${index}`},
        {id: `seed-call-${index}`, providerId, installationId: `seed-installation-${index}`, at},
      ),
    ),
  );
}

async function writeSupportThread(context: Context, userId: string): Promise<void> {
  const startTime = getTehranDayStart(context.clock.now(), -1) + 9 * HOUR_MS;
  for (const [index, message] of SUPPORT_MESSAGES.entries()) {
    const messageContext = createContextAt(context, startTime + (index + 1) * 8 * MINUTE_MS);
    const draft = {...message, id: `seed-support-message-${index}`, userId};
    await context.firestore.runTransaction(transaction =>
      appendMessage(messageContext, draft, transaction),
    );
  }
}

async function writeReview(context: Context, userId: string, providerId: string): Promise<void> {
  await submitReview(
    createContextAt(context, context.clock.now() - 5 * DAY_MS),
    {userId, isAdmin: false, ipAddress: DEV_HOST},
    {providerId, rating: 5, text: 'سر ساعت آمدند و آشپزخانه را مثل روز اولش تحویل دادند.'},
  );
}

/** Writes the test logins and their history. `providers` must already be in Firestore. */
export async function seedScenario(context: Context, providers: ScenarioProviders): Promise<void> {
  const now = context.clock.now();
  const customers = createScenarioCustomers(providers, now);
  const {userId, phone} = TEST_LOGINS.admin;
  const admin = createUser({id: userId, phone, displayName: 'پشتیبانی حوالی', createdAt: now});
  await createAuthUsers(context);
  await writeUsers(context, [...Object.values(customers), admin]);
  await writeScenarioFollowUps(context, customers, providers);
  await writeUploads(context, Object.values(providers));
  await writeCalls(context, providers.verified.id);
  await writeSupportThread(context, customers.maryam.id);
  await writeReview(context, customers.maryam.id, providers.cleaner.id);
}
