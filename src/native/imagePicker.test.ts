import {File, Paths} from 'expo-file-system';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {encodeImage} from './imageEncoder';
import {imagePicker} from './imagePicker';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('./imageEncoder', () => ({encodeImage: jest.fn()}));

function createCachedImage(fileName) {
  const file = new File(Paths.cache, fileName);
  file.create();
  return {uri: file.uri};
}

function stubSelection(launchPicker, fileNames) {
  launchPicker.mockResolvedValue({assets: fileNames.map(createCachedImage)});
}

function listFileNames(directory) {
  return directory.list().map(({name}) => name);
}

beforeEach(() => {
  [...Paths.cache.list(), ...Paths.document.list()].forEach(file => file.delete());
  encodeImage.mockImplementation(async uri => createCachedImage(`encoded-${new File(uri).name}`));
});

describe('pickImages', () => {
  it('returns the encoded photo from the camera', async () => {
    stubSelection(launchCamera, ['photo.jpg']);

    expect(await imagePicker.pickImages('camera', 1)).toEqual({
      status: 'picked',
      fileNames: ['encoded-photo.jpg'],
    });
  });

  it('stores at most maxCount images from the gallery', async () => {
    stubSelection(launchImageLibrary, ['a.jpg', 'b.jpg', 'c.jpg']);

    await imagePicker.pickImages('gallery', 2);

    expect(listFileNames(Paths.document)).toEqual(['encoded-a.jpg', 'encoded-b.jpg']);
  });

  it("deletes the picker's copies, including those beyond maxCount", async () => {
    stubSelection(launchImageLibrary, ['card.jpg', 'other.jpg']);

    await imagePicker.pickImages('gallery', 1);

    expect(listFileNames(Paths.cache)).toEqual([]);
  });

  it('stores no image when a later one cannot be decoded', async () => {
    stubSelection(launchImageLibrary, ['a.jpg', 'corrupt.jpg']);
    encodeImage
      .mockResolvedValueOnce(createCachedImage('encoded-a.jpg'))
      .mockRejectedValueOnce(new Error('Could not load the image'));

    await expect(imagePicker.pickImages('gallery', 2)).rejects.toThrow('Could not load the image');
    expect(listFileNames(Paths.document)).toEqual([]);
  });

  it.each([
    [{didCancel: true}, 'cancelled'],
    [{assets: []}, 'cancelled'],
    [{errorCode: 'permission'}, 'blocked'],
    [{errorCode: 'camera_unavailable'}, 'unavailable'],
    [{errorCode: 'others'}, 'unavailable'],
  ])('reports the response %j as %s', async (response, expectedStatus) => {
    launchCamera.mockResolvedValue(response);

    expect(await imagePicker.pickImages('camera', 1)).toEqual({status: expectedStatus});
  });
});
