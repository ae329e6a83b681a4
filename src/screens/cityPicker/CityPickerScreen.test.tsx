import {act, screen} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {createTestApp, pressControl} from '../../../test/app/testApp';
import {useCatalogStore} from '../../store/catalogStore';
import {CityPickerScreen} from './CityPickerScreen';

const FIRST_LAUNCH_SETTINGS = {cityId: null, language: 'fa'} as const;

function createCity(id: string, active: boolean) {
  return {id, name: {fa: id, en: id}, active, districts: [], updatedAt: Date.now()};
}

it('stores the city chosen on a first launch offline', async () => {
  const app = createTestApp({isOnline: false}, FIRST_LAUNCH_SETTINGS);
  await app.launchApp();
  await pressControl(/^کرج/);

  await app.restartApp();

  expect(screen.getByRole('button', {name: 'کرج، تغییر شهر'})).toBeOnTheScreen();
});

it('switches to English without a restart', async () => {
  renderComponent(<CityPickerScreen />, {language: 'fa'});

  await pressControl('English');

  expect(screen.getByText('Which city are you in?')).toBeOnTheScreen();
});

it('lists only the active cities among those published after the release', async () => {
  const app = createTestApp({}, FIRST_LAUNCH_SETTINGS);
  await app.backend.insertDocuments('cities', [createCity('qom', true), createCity('yazd', false)]);

  await app.launchApp();

  expect(await screen.findByText('qom')).toBeOnTheScreen();
  expect(screen.queryByText('yazd')).toBeNull();
});

it('does not count the zones of a city with one', async () => {
  const districts = [{id: 'centre', name: {fa: 'مرکز', en: 'Centre'}, zoneNumber: 1}];
  renderComponent(<CityPickerScreen />);

  await act(async () =>
    useCatalogStore.setState({cities: [{...createCity('qom', true), districts}]}),
  );

  expect(screen.getByRole('button', {name: 'qom, All districts'})).toBeOnTheScreen();
});
