import {Linking} from 'react-native';
import {createLinkService} from './links';

const LINK = 'havali://provider/1';

function launchApp(initialUrl) {
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  return createLinkService();
}

function waitForLink(links) {
  return new Promise(resolve => links.onOpen(resolve));
}

describe('onOpen', () => {
  it('reports the link that launched the app', async () => {
    expect(await waitForLink(launchApp(LINK))).toBe('havali://provider/1');
  });

  it('does not repeat the launch link for a later listener', async () => {
    const links = launchApp(LINK);
    await waitForLink(links);
    const listener = jest.fn();

    links.onOpen(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports the launch link once when it also arrives as an event', async () => {
    const listener = jest.fn();
    launchApp(LINK).onOpen(listener);
    const [, handleUrlEvent] = Linking.addEventListener.mock.lastCall;

    handleUrlEvent({url: LINK});
    await Linking.getInitialURL();

    expect(listener.mock.calls).toEqual([['havali://provider/1']]);
  });

  it('reports a link that opens while the app is running', () => {
    const listener = jest.fn();
    launchApp(null).onOpen(listener);
    const [, handleUrlEvent] = Linking.addEventListener.mock.lastCall;

    handleUrlEvent({url: LINK});

    expect(listener.mock.calls).toEqual([['havali://provider/1']]);
  });
});
