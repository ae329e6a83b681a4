import {CATALOG_UPDATED_AT, CITIES} from '@havali/domain';
import {screen} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {createProviderFixture} from '../../../test/support/fixtures';
import {useCatalogStore} from '../../store/catalogStore';
import {DashboardHeader} from './DashboardHeader';

it.each([
  ['Verified', 'Your page is live in Tehran'],
  ['PendingVerification', 'Under review'],
  ['Rejected', 'Not approved'],
  ['Suspended', 'Suspended'],
])('describes %s as "%s"', (status, expectedText) => {
  renderComponent(<DashboardHeader provider={createProviderFixture({status})} />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('does not call a page live in an inactive city', async () => {
  renderComponent(<DashboardHeader provider={createProviderFixture({cityId: 'karaj'})} />);
  const karaj = CITIES.find(({id}) => id === 'karaj');

  useCatalogStore.setState({
    cities: [{...karaj, active: false, updatedAt: CATALOG_UPDATED_AT + 1}],
  });

  expect(await screen.findByText('Havali is not available in Karaj for now')).toBeOnTheScreen();
});

it('does not truncate a long Persian name in the English greeting', () => {
  const provider = createProviderFixture({displayName: 'سیده فاطمه میرمحمدصادقی طباطبایی'});

  renderComponent(<DashboardHeader provider={provider} />);

  expect(screen.getByRole('heading', {name: /^Hello, سیده/})).not.toHaveProp('numberOfLines');
});
