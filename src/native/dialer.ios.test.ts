import {Linking} from 'react-native';
import {dialer} from './dialer';

describe('dialer on iOS', () => {
  it('reports opened when the user accepts the call prompt', async () => {
    jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(true);
    jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

    expect(await dialer.dialNumber('09123456789')).toBe('opened');
  });

  it('reports cancelled when the user dismisses the call prompt', async () => {
    jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(true);
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('Unable to open URL'));

    expect(await dialer.dialNumber('09123456789')).toBe('cancelled');
  });

  it('reports unavailable on a device that cannot call', async () => {
    jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(false);

    expect(await dialer.dialNumber('09123456789')).toBe('unavailable');
  });
});
