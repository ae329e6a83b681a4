import {screen, userEvent} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {createProviderFixture} from '../../../test/support/fixtures';
import {ShareQrButton} from './ShareQrButton';

const PAGE_URL = 'http://127.0.0.1:5001/demo-havali/europe-west3/pages/provider/p1';

async function pressSheetButton(name: string) {
  const {device} = renderComponent(<ShareQrButton provider={createProviderFixture({id: 'p1'})} />);
  await userEvent.press(await screen.findByRole('button', {name: 'My QR code'}));
  await userEvent.press(await screen.findByRole('button', {name}));
  return device.getState();
}

it('shares the URL of the public page', async () => {
  const {sharedTexts} = await pressSheetButton('Send link');

  expect(sharedTexts).toEqual([expect.stringContaining(PAGE_URL)]);
});

it('copies the URL of the public page', async () => {
  const {clipboardText} = await pressSheetButton('Copy link');

  expect(clipboardText).toBe(PAGE_URL);
});

it('is absent for a suspended provider', () => {
  renderComponent(<ShareQrButton provider={createProviderFixture({status: 'Suspended'})} />);

  expect(screen.queryByRole('button')).toBeNull();
});
