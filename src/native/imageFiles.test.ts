import {File, Paths} from 'expo-file-system';
import {deleteImage, persistImage} from './imageFiles';

function createCachedImage(name) {
  const file = new File(Paths.cache, name);
  file.create();
  return {uri: file.uri};
}

it('moves an image from the cache to the document directory', async () => {
  const {uri} = await persistImage(createCachedImage('photo.jpg'));

  expect(uri).toBe(new File(Paths.document, 'photo.jpg').uri);
  expect(new File(uri).exists).toBe(true);
});

it('deletes an image', async () => {
  const image = createCachedImage('card.jpg');

  await deleteImage(image);

  expect(new File(image.uri).exists).toBe(false);
});

it('deletes a missing image without an error', async () => {
  await expect(deleteImage({uri: 'file:///missing.jpg'})).resolves.toBeUndefined();
});
