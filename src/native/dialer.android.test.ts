import {Linking} from 'react-native';
import {dialer} from './dialer';

describe('dialer on Android', () => {
  it('opens the tel: URL of the number', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

    expect(await dialer.dialNumber('09123456789')).toBe('opened');
    expect(openURL).toHaveBeenLastCalledWith('tel:09123456789');
  });

  it('reports unavailable when no app handles the URL', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No Activity found'));

    expect(await dialer.dialNumber('09123456789')).toBe('unavailable');
  });
});
