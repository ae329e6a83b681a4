import {Appearance} from 'react-native';
import {updateSettings} from '../store/settingsStore';
import {syncNativeAppearance} from './appearance';

describe('syncNativeAppearance', () => {
  it.each([
    ['system', 'dark', 'dark'],
    ['system', 'light', 'light'],
    ['dark', 'system', 'unspecified'],
  ])('after a change from %s to %s sets the colour scheme %s', (previous, next, expected) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    updateSettings({appearance: previous});
    const unsubscribe = syncNativeAppearance();

    updateSettings({appearance: next});
    unsubscribe();

    expect(setColorScheme).toHaveBeenLastCalledWith(expected);
  });
});
