import {request} from 'react-native-permissions';
import {imagePicker} from './imagePicker';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: async () => ({didCancel: true}),
}));
jest.mock('./imageEncoder', () => ({}));
jest.mock('./imageFiles', () => ({}));

describe('pickImages with camera access denied', () => {
  beforeEach(() => {
    request.mockResolvedValue('blocked');
  });

  it('reports the camera as blocked', async () => {
    expect(await imagePicker.pickImages('camera', 1)).toEqual({status: 'blocked'});
  });

  it('still opens the gallery', async () => {
    expect(await imagePicker.pickImages('gallery', 1)).toEqual({status: 'cancelled'});
  });
});
