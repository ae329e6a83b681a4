import {act} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {create} from 'zustand';
import {renderComponent} from '../../test/app/renderComponent';
import {createLinkService} from '../native/links';
import {updateSettings} from '../store/settingsStore';
import {useLocale} from '../hooks/useLocale';
import {useLinkNavigation} from './useLinkNavigation';

const LINK = 'havali://support';

function LinkHandler() {
  useLocale();
  useLinkNavigation();
  return null;
}

/** Launches with LINK through the real adapter, before the handler has mounted. */
async function launchFromLink() {
  const useMountCount = create(() => 0);
  function Main() {
    const mountCount = useMountCount();
    return mountCount > 0 && <LinkHandler key={mountCount} />;
  }
  const {sync, navigation} = renderComponent(<Main />, {screens: {SupportChat: () => null}});
  Linking.getInitialURL.mockResolvedValue(LINK);
  sync.services.links = createLinkService();
  const mountHandler = () => act(async () => useMountCount.setState(count => count + 1));
  await mountHandler();
  return {
    mountHandler,
    goBack: () => act(async () => navigation.goBack()),
    listRouteNames: () => navigation.getRootState().routes.map(({name}) => name),
  };
}

it('opens the launch link above the first screen', async () => {
  const {listRouteNames} = await launchFromLink();

  expect(listRouteNames()).toEqual(['Main', 'SupportChat']);
});

it('does not reopen the launch link when it renders again', async () => {
  const {goBack, listRouteNames} = await launchFromLink();
  await goBack();

  await act(async () => updateSettings({language: 'fa'}));

  expect(listRouteNames()).toEqual(['Main']);
});

it('does not reopen the launch link when it mounts again, as after a crash', async () => {
  const {goBack, mountHandler, listRouteNames} = await launchFromLink();
  await goBack();

  await mountHandler();

  expect(listRouteNames()).toEqual(['Main']);
});

it('opens the launch link again when the user taps it again', async () => {
  const {goBack, listRouteNames} = await launchFromLink();
  await goBack();
  const [, handleUrlEvent] = Linking.addEventListener.mock.lastCall;

  await act(async () => handleUrlEvent({url: LINK}));

  expect(listRouteNames()).toEqual(['Main', 'SupportChat']);
});
