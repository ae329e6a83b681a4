import {readIndexRows} from '../../../test/support/listingIndex';
import {
  createCatalogContext,
  listRetainedFileKeys,
  prepareRegistration,
  readProvider,
  setUpPendingProvider,
  uploadImage,
} from '../../../test/support/providerFixtures';
import {readDocuments} from '../../../test/support/testContext';
import {registerProvider} from './registerProvider';

async function setUpRegistration() {
  const context = await createCatalogContext();
  const {caller, input} = await prepareRegistration(context);
  const submitRegistration = (overrides = {}) =>
    registerProvider(context, caller, {...input, ...overrides});
  return {context, input, submitRegistration};
}

describe('registerProvider', () => {
  it('creates a PendingVerification profile that no index lists', async () => {
    const {context, submitRegistration} = await setUpRegistration();

    const {providerId} = await submitRegistration();

    expect(await readProvider(context, providerId)).toMatchObject({
      displayName: 'Reza Ahmadi',
      status: 'PendingVerification',
    });
    expect(await readIndexRows(context)).toEqual([]);
  });

  it('links the profile to the account', async () => {
    const {context, submitRegistration} = await setUpRegistration();

    const {providerId} = await submitRegistration();

    expect(await readDocuments(context.collections.users)).toMatchObject([{providerId}]);
  });

  it('ignores server-only fields in the input', async () => {
    const {context, submitRegistration} = await setUpRegistration();

    const {providerId} = await submitRegistration({
      status: 'Verified',
      ratingAvg: 5,
      groupIds: ['music'],
    });

    expect(await readProvider(context, providerId)).toMatchObject({
      status: 'PendingVerification',
      ratingAvg: 0,
      groupIds: ['plumbing'],
    });
  });

  it.each([
    ['the district centre without a position', {}, {lat: 35.767, lng: 51.398}],
    ['a rounded position', {position: {lat: 35.76123, lng: 51.40399}}, {lat: 35.76, lng: 51.405}],
    [
      'no coordinates for a district without a centre',
      {cityId: 'karaj', baseDistrictId: 'azimiyeh'},
      {lat: null, lng: null},
    ],
    ['a landline in ASCII digits', {contactPhone: '۰۲۱ ۸۸۷۷ ۶۶۵۵'}, {contactPhone: '02188776655'}],
    [
      'a zone and a district as areas',
      {districts: ['zone-3', 'vanak']},
      {districts: ['zone-3', 'vanak']},
    ],
    [
      'each group once',
      {categoryIds: ['faucet-installation', 'light-installation', 'drain-unblocking']},
      {groupIds: ['plumbing', 'electrical']},
    ],
  ])('stores %s', async (_description, overrides, expected) => {
    const {context, submitRegistration} = await setUpRegistration();

    const {providerId} = await submitRegistration(overrides);

    expect(await readProvider(context, providerId)).toMatchObject(expected);
  });

  it.each([
    [{categoryIds: ['unknown']}, 'categoryIds: unknown is not a published skill'],
    [{categoryIds: ['plumbing']}, 'categoryIds: plumbing is not a published skill'],
    [{cityId: 'unknown'}, 'cityId: unknown is not an active city'],
    [{cityId: 'qom', baseDistrictId: 'salariyeh'}, 'cityId: qom is not an active city'],
    [{districts: ['zone-4']}, 'districts: zone-4 is not an area of tehran'],
    [{baseDistrictId: 'azimiyeh'}, 'baseDistrictId: azimiyeh is not a district of tehran'],
  ])('rejects %j', async (overrides, message) => {
    const {submitRegistration} = await setUpRegistration();

    await expect(submitRegistration(overrides)).rejects.toMatchObject({
      code: 'invalidInput',
      message,
    });
  });

  it("rejects another user's file key", async () => {
    const {context, submitRegistration} = await setUpRegistration();
    const {identityFileKey} = (await prepareRegistration(context)).input;

    await expect(submitRegistration({identityFileKey})).rejects.toMatchObject({
      code: 'invalidFileKey',
    });
  });

  it('rejects a file key of another kind', async () => {
    const {input, submitRegistration} = await setUpRegistration();

    await expect(submitRegistration({identityFileKey: input.photoKey})).rejects.toMatchObject({
      code: 'invalidFileKey',
    });
  });

  it('rejects a file key that has no object', async () => {
    const {context, input, submitRegistration} = await setUpRegistration();
    context.objectStorage.fileKeys.delete(input.photoKey);

    await expect(submitRegistration()).rejects.toMatchObject({code: 'invalidFileKey'});
  });

  it('ignores an id that the client supplies', async () => {
    const {submitRegistration} = await setUpRegistration();

    const {providerId} = await submitRegistration({id: 'deleted-provider'});

    expect(providerId).toMatch(/^[0-9a-f-]{36}$/);
  });

  it('returns the existing id for a retry', async () => {
    const {context, caller, input} = await setUpPendingProvider();

    expect(await registerProvider(context, caller, input)).toEqual({providerId: 'p1'});
  });

  it('accepts a retry that arrives after the approval', async () => {
    const {context, caller, input} = await setUpPendingProvider();
    await context.collections.providers.doc('p1').update({status: 'Verified'});

    expect(await registerProvider(context, caller, input)).toEqual({providerId: 'p1'});
  });

  it('stores one identity document after a retry', async () => {
    const {context, caller, input} = await setUpPendingProvider();

    await registerProvider(context, caller, input);

    expect(await readDocuments(context.collections.identityDocuments)).toMatchObject([
      {providerId: 'p1', fileKey: input.identityFileKey, status: 'Pending'},
    ]);
  });
});

describe('a registration that is corrected after a lost response', () => {
  it('updates the existing profile', async () => {
    const {context, caller, input} = await setUpPendingProvider();

    await registerProvider(context, caller, {...input, displayName: 'Reza Amini'});

    expect(await readDocuments(context.collections.providers)).toMatchObject([
      {id: 'p1', displayName: 'Reza Amini', status: 'PendingVerification'},
    ]);
  });

  it('replaces the identity document', async () => {
    const {context, caller, input} = await setUpPendingProvider();
    const identityFileKey = await uploadImage(context, caller, 'identity');

    await registerProvider(context, caller, {...input, identityFileKey});

    expect(await readDocuments(context.collections.identityDocuments)).toMatchObject([
      {providerId: 'p1', fileKey: identityFileKey, status: 'Pending'},
    ]);
  });

  it('gives the replacement an id that an admin has not seen', async () => {
    const {context, caller, input} = await setUpPendingProvider();
    const [firstDocument] = await readDocuments(context.collections.identityDocuments);
    const identityFileKey = await uploadImage(context, caller, 'identity');

    await registerProvider(context, caller, {...input, identityFileKey});

    expect((await context.collections.identityDocuments.doc(firstDocument.id).get()).exists).toBe(
      false,
    );
  });

  it('retains only the new images', async () => {
    const {context, caller, input} = await setUpPendingProvider();
    const photoKey = await uploadImage(context, caller, 'profile');
    const identityFileKey = await uploadImage(context, caller, 'identity');

    await registerProvider(context, caller, {...input, photoKey, identityFileKey});

    expect(await listRetainedFileKeys(context)).toEqual([photoKey, identityFileKey]);
  });

  it.each(['photoKey', 'identityFileKey'])("rejects another user's %s", async fieldName => {
    const {context, caller, input} = await setUpPendingProvider();
    const {input: otherInput} = await prepareRegistration(context);

    const correction = registerProvider(context, caller, {
      ...input,
      [fieldName]: otherInput[fieldName],
    });

    await expect(correction).rejects.toMatchObject({code: 'invalidFileKey'});
  });

  it.each(['Verified', 'Rejected', 'Suspended'])('is refused for a %s provider', async status => {
    const {context, caller, input} = await setUpPendingProvider();
    await context.collections.providers.doc('p1').update({status});

    const correction = registerProvider(context, caller, {...input, displayName: 'Reza Amini'});

    await expect(correction).rejects.toMatchObject({code: 'providerExists'});
  });
});
