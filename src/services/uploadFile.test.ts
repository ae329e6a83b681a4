import {readLocalFile} from './uploadFile';

it('returns the byte count and a uri part with the type that Android requires', async () => {
  const uri = 'data:image/jpeg;base64,/9j/2Q==';

  expect(await readLocalFile({uri})).toEqual({
    byteCount: 4,
    formValue: {uri, name: 'image.jpg', type: 'image/jpeg'},
  });
});
