import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {imagePicker} from './imagePicker';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('./imageEncoder', () => ({encodeImage: async uri => ({uri: `${uri}.encoded`})}));
jest.mock('./imageFiles', () => ({persistImage: async image => image.uri}));

describe('pickImages', () => {
  it('returns the encoded photo from the camera', async () => {
    launchCamera.mockResolvedValue({assets: [{uri: 'photo'}]});

    expect(await imagePicker.pickImages('camera', 1)).toEqual({
      status: 'picked',
      fileNames: ['photo.encoded'],
    });
  });

  it('returns at most maxCount images from the gallery', async () => {
    launchImageLibrary.mockResolvedValue({assets: [{uri: 'a'}, {uri: 'b'}, {uri: 'c'}]});

    expect(await imagePicker.pickImages('gallery', 2)).toEqual({
      status: 'picked',
      fileNames: ['a.encoded', 'b.encoded'],
    });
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
