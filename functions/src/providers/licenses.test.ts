import {insertProvider} from '../../../test/support/insertFixtures';
import {
  listRetainedFileKeys,
  readProvider,
  setUpProvider,
  submitLicense,
  uploadImage,
} from '../../../test/support/providerFixtures';
import {createCaller, readDocuments} from '../../../test/support/testContext';
import {addLicense, deleteLicense} from './licenses';

describe('addLicense', () => {
  it('publishes the title and status without the file key', async () => {
    const {context, caller} = await setUpProvider();

    await submitLicense(context, caller, 'l1');

    expect((await readProvider(context)).licenses).toEqual([
      {id: 'l1', type: 'other', title: 'Gas fitting', status: 'Pending'},
    ]);
  });

  it('adds one license when the same id is sent twice', async () => {
    const {context, caller} = await setUpProvider();
    const input = await submitLicense(context, caller);

    await addLicense(context, caller, input);

    expect((await readProvider(context)).licenses).toHaveLength(1);
  });

  it('keeps a title that was corrected after a lost response', async () => {
    const {context, caller} = await setUpProvider();
    const input = await submitLicense(context, caller, 'l1');

    await addLicense(context, caller, {...input, title: 'Gas piping'});

    expect((await readProvider(context)).licenses).toEqual([
      {id: 'l1', type: 'other', title: 'Gas piping', status: 'Pending'},
    ]);
  });

  it('returns a decided license to Pending when its title is corrected', async () => {
    const {context, caller} = await setUpProvider();
    const input = await submitLicense(context, caller, 'l1');
    await context.collections.licenses.doc('l1').update({status: 'Approved'});

    await addLicense(context, caller, {...input, title: 'Gas piping'});

    expect(await readDocuments(context.collections.licenses)).toMatchObject([
      {title: 'Gas piping', status: 'Pending'},
    ]);
  });

  it('retains only the image that was chosen after a lost response', async () => {
    const {context, caller} = await setUpProvider();
    const input = await submitLicense(context, caller);
    const fileKey = await uploadImage(context, caller, 'license');

    await addLicense(context, caller, {...input, fileKey});

    expect(await listRetainedFileKeys(context)).toEqual(['profile/fixture', fileKey]);
  });

  it('exempts the image from the cleanup task', async () => {
    const {context, caller} = await setUpProvider();

    const {fileKey} = await submitLicense(context, caller);

    expect(await listRetainedFileKeys(context)).toEqual(['profile/fixture', fileKey]);
  });

  it('rejects an 11th license', async () => {
    const {context, caller} = await setUpProvider();
    await Promise.all(
      Array.from({length: 10}, () => context.collections.licenses.add({providerId: 'p1'})),
    );

    await expect(submitLicense(context, caller)).rejects.toMatchObject({
      code: 'licenseLimitReached',
    });
  });
});

describe('deleteLicense', () => {
  it('removes the license, its summary and its image', async () => {
    const {context, caller} = await setUpProvider();
    const {id} = await submitLicense(context, caller);

    await deleteLicense(context, caller, {id});

    expect(await readDocuments(context.collections.licenses)).toEqual([]);
    expect((await readProvider(context)).licenses).toEqual([]);
    expect(await listRetainedFileKeys(context)).toEqual(['profile/fixture']);
  });

  it("rejects another provider's license", async () => {
    const {context, caller} = await setUpProvider();
    const {id} = await submitLicense(context, caller);
    const otherCaller = createCaller((await insertProvider(context)).userId);

    await expect(deleteLicense(context, otherCaller, {id})).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});
