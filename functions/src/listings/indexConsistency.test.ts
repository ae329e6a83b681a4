import fc from 'fast-check';
import {insertAdminCaller} from '../../../test/support/insertFixtures';
import {readIndexRows} from '../../../test/support/listingIndex';
import {
  createCatalogContext,
  prepareRegistration,
  submitLicense,
  uploadImage,
} from '../../../test/support/providerFixtures';
import {createTestContext, readDocuments} from '../../../test/support/testContext';
import {createProvider} from '../providers/registerProvider';
import {CALLABLES} from '../registry';
import {rebuildShards} from './rebuildShards';

const PROVIDER_IDS = ['p1', 'p2', 'p3', 'p4'];
const DECISION_CALLABLES = {
  identity: CALLABLES.decideIdentityDocument,
  license: CALLABLES.decideLicense,
  profileChange: CALLABLES.decideProfileChange,
};

async function decideSubmissions({context, admin, providerId}, decision) {
  const approvals = await CALLABLES.listPendingApprovals(context, admin, {});
  for (const approval of approvals.filter(candidate => candidate.providerId === providerId)) {
    await DECISION_CALLABLES[approval.kind](context, admin, {...approval, decision});
  }
}

const OPERATIONS = {
  editProfile: ({context, caller, input}, {fields, location}) =>
    CALLABLES.updateProviderProfile(context, caller, {...input, ...fields, ...location}),
  editAvailability: ({context, caller}, {availability}) =>
    CALLABLES.updateAvailability(context, caller, availability),
  addLicense: ({context, caller}) => submitLicense(context, caller),
  submitDocument: async ({context, caller}, {id}) =>
    CALLABLES.submitIdentityDocument(context, caller, {
      id,
      fileKey: await uploadImage(context, caller, 'identity'),
    }),
  approveSubmissions: actors => decideSubmissions(actors, {status: 'Approved'}),
  rejectSubmissions: actors =>
    decideSubmissions(actors, {status: 'Rejected', reason: 'Unreadable'}),
  suspendProvider: ({context, admin, providerId}) =>
    CALLABLES.suspendProvider(context, admin, {providerId, reason: 'Complaints'}),
  reinstateProvider: ({context, admin, providerId}) =>
    CALLABLES.reinstateProvider(context, admin, {providerId}),
};

const stepArbitrary = fc.record({
  operation: fc.constantFrom(...Object.keys(OPERATIONS)),
  providerId: fc.constantFrom(...PROVIDER_IDS),
  id: fc.uuid(),
  fields: fc.record({
    displayName: fc.constantFrom('Reza Ahmadi', 'علی کریمی', 'Omid "Fix" Rahimi'),
    categoryIds: fc.shuffledSubarray(
      ['faucet-installation', 'drain-unblocking', 'light-installation'],
      {minLength: 1},
    ),
  }),
  location: fc.constantFrom(
    {cityId: 'tehran', baseDistrictId: 'vanak'},
    {cityId: 'karaj', baseDistrictId: 'azimiyeh'},
  ),
  availability: fc.record({
    isAway: fc.boolean(),
    workingHours: fc.constantFrom(null, Array(7).fill({opensAt: 480, closesAt: 1080})),
  }),
});

/** A random step may request a status change that the current status does not allow. */
function expectInvalidState(error) {
  expect(error).toMatchObject({code: 'invalidState'});
}

async function applySteps(context, steps) {
  const admin = await insertAdminCaller(context);
  const actorsByProviderId = {};
  for (const providerId of PROVIDER_IDS) {
    const {caller, input} = await prepareRegistration(context);
    await createProvider(context, {id: providerId, userId: caller.userId}, input);
    actorsByProviderId[providerId] = {context, admin, caller, input, providerId};
  }
  for (const step of steps) {
    await OPERATIONS[step.operation](actorsByProviderId[step.providerId], step).catch(
      expectInvalidState,
    );
  }
}

async function rebuildInEmptyProject(providers) {
  const context = createTestContext();
  await Promise.all(
    providers.map(provider => context.collections.providers.doc(provider.id).set(provider)),
  );
  await rebuildShards(context);
  return readIndexRows(context);
}

describe('the listing index', () => {
  it.each([1, 2, 3])('equals a rebuilt one after 60 random steps with seed %i', async seed => {
    const context = await createCatalogContext();

    await applySteps(context, fc.sample(stepArbitrary, {seed, numRuns: 60}));

    const expectedRows = await rebuildInEmptyProject(
      await readDocuments(context.collections.providers),
    );
    expect(expectedRows).not.toEqual([]);
    expect(await readIndexRows(context)).toEqual(expectedRows);
  });
});
