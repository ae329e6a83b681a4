import {File, Paths} from 'expo-file-system';
import {deletePickerCopy} from './imageFiles';

it('does not delete a picked file outside the cache directory', async () => {
  const original = new File(Paths.document, 'original.jpg');
  original.create();

  await deletePickerCopy(original.uri);

  expect(original.exists).toBe(true);
});
