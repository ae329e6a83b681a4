import {screen} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {createProviderFixture} from '../../../test/support/fixtures';
import {DashboardHeader} from './DashboardHeader';

it('does not truncate a long Persian name in the English greeting', () => {
  const provider = createProviderFixture({displayName: 'سیده فاطمه میرمحمدصادقی طباطبایی'});

  renderComponent(<DashboardHeader provider={provider} />);

  expect(screen.getByRole('heading', {name: /^Hello, سیده/})).not.toHaveProp('numberOfLines');
});
