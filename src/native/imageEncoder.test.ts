import {ImageManipulator} from 'expo-image-manipulator';
import {encodeImage} from './imageEncoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {manipulate: jest.fn()},
  SaveFormat: {JPEG: 'jpeg'},
}));

function mockImage(width, height) {
  const resize = jest.fn();
  const saveAsync = jest.fn().mockResolvedValue({uri: 'file:///encoded.jpg'});
  ImageManipulator.manipulate.mockReturnValue({
    resize,
    renderAsync: async () => ({width, height, saveAsync, release: jest.fn()}),
    release: jest.fn(),
  });
  return {resize, saveAsync};
}

describe('encodeImage', () => {
  it.each([
    [4000, 3000, {width: 1600}],
    [3000, 4000, {height: 1600}],
    [1601, 1601, {width: 1600}],
  ])('resizes a %i × %i image to %j', async (width, height, expectedSize) => {
    const {resize} = mockImage(width, height);

    await encodeImage('file:///photo.heic');

    expect(resize.mock.calls).toEqual([[expectedSize]]);
  });

  it.each([
    [1600, 1200],
    [300, 400],
  ])('keeps the size of a %i × %i image', async (width, height) => {
    const {resize} = mockImage(width, height);

    await encodeImage('file:///photo.png');

    expect(resize).not.toHaveBeenCalled();
  });

  it('returns a new JPEG at quality 0.8, even for a small JPEG', async () => {
    const {saveAsync} = mockImage(300, 400);

    expect(await encodeImage('file:///photo.jpg')).toEqual({uri: 'file:///encoded.jpg'});
    expect(saveAsync).toHaveBeenCalledWith({format: 'jpeg', compress: 0.8});
  });
});
