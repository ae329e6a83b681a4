import {screen} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {Photo} from './Photo';

async function renderPhoto(size) {
  await renderComponent(<Photo testID="photo" fileKey="portfolio/a" size={size} />);
  return screen.getByTestId('photo').props;
}

it('requests the smallest variant for a thumbnail', async () => {
  const {source} = await renderPhoto({width: 105, height: 75});

  expect(source[0].uri).toMatch(/portfolio\/a\.360x270\.webp$/);
});

it('shows the smallest variant until the full image arrives', async () => {
  const {source, placeholder} = await renderPhoto('full');

  expect(source[0].uri).toMatch(/portfolio\/a$/);
  expect(placeholder[0].uri).toMatch(/portfolio\/a\.360x270\.webp$/);
});
