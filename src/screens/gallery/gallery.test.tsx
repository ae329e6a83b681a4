import {screen, userEvent} from '@testing-library/react-native';
import {cacheProviderPage} from '../../../test/app/cachedProviderPage';
import {renderComponent} from '../../../test/app/renderComponent';
import {createProviderFixture} from '../../../test/support/fixtures';
import {recordProviderAnswer} from '../../sync/providers/providerRecords';
import {GalleryGridScreen} from './GalleryGridScreen';
import {GalleryScreen} from './GalleryScreen';

const PROVIDER_ID = 'provider-1';

async function renderGrid(portfolioCount: number) {
  const {sync} = renderComponent(
    <GalleryGridScreen route={{params: {providerId: PROVIDER_ID}}} />,
    {screens: {Gallery: GalleryScreen}},
  );
  await cacheProviderPage(sync, createProviderFixture({id: PROVIDER_ID, portfolioCount}));
  await screen.findByRole('button', {name: 'Job 1'});
  return sync;
}

function pressButton(name: string) {
  return userEvent.press(screen.getByRole('button', {name}));
}

it('keeps the loaded photos in the grid, with Retry, when the others cannot load', async () => {
  await renderGrid(5);

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  expect(screen.getAllByRole('button', {name: /^Job \d/})).toHaveLength(3);
});

it.each([
  ['Next photo', 'Job 3', '3 of 3'],
  ['Previous photo', 'Job 1', '1 of 3'],
])('"%s" on the second photo shows "%s"', async (buttonName, expectedCaption, expectedCounter) => {
  await renderGrid(3);
  await pressButton('Job 2');

  await pressButton(buttonName);

  expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
  expect(screen.getByText(expectedCounter)).toBeOnTheScreen();
});

it.each([
  ['Previous photo', 'Job 1'],
  ['Next photo', 'Job 3'],
])('disables "%s" on "%s"', async (buttonName, caption) => {
  await renderGrid(3);

  await pressButton(caption);

  expect(screen.getByRole('button', {name: buttonName})).toBeDisabled();
});

it('replaces an open photo with the empty state when the provider is unlisted', async () => {
  const sync = await renderGrid(3);
  await pressButton('Job 2');

  recordProviderAnswer(sync, PROVIDER_ID, null);

  expect(await screen.findByRole('heading', {name: 'No photos to show'})).toBeOnTheScreen();
});
