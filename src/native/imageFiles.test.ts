import {Directory, File, Paths} from 'expo-file-system';
import {deleteImage, getImageUri, listImages, persistImage} from './imageFiles';

function createCachedImage(name) {
  const file = new File(Paths.cache, name);
  file.create();
  return {uri: file.uri};
}

afterEach(() => jest.restoreAllMocks());

it('moves an image from the cache to the document directory', async () => {
  await persistImage(createCachedImage('photo.jpg'));

  expect(new File(Paths.cache, 'photo.jpg').exists).toBe(false);
  expect(new File(Paths.document, 'photo.jpg').exists).toBe(true);
});

it('locates an image after an app update has moved the document directory', async () => {
  const fileName = await persistImage(createCachedImage('license.jpg'));

  jest.spyOn(Paths, 'document', 'get').mockReturnValue(new Directory('file:///updated/Documents'));

  expect(getImageUri(fileName)).toBe('file:///updated/Documents/license.jpg');
});

it('deletes an image', async () => {
  const fileName = await persistImage(createCachedImage('card.jpg'));

  await deleteImage(fileName);

  expect(new File(Paths.document, 'card.jpg').exists).toBe(false);
});

it('deletes a missing image without an error', async () => {
  await expect(deleteImage('missing.jpg')).resolves.toBeUndefined();
});

it('lists a persisted image', async () => {
  await persistImage(createCachedImage('listed.jpg'));

  expect(await listImages()).toContain('listed.jpg');
});

it("does not list another library's file", async () => {
  new File(Paths.document, 'profileInstalled').create();

  expect(await listImages()).not.toContain('profileInstalled');
});
