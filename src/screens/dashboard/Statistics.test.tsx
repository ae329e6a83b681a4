import {screen} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {createProviderFixture} from '../../../test/support/fixtures';
import {Statistics} from './Statistics';

it.each([
  [{doneFollowUpCount: 94}, '94 jobs done'],
  [{ratingAvg: 5, reviewCount: 2}, '5.0 from 2 reviews'],
  [{ratingAvg: 0, reviewCount: 0}, '– no rating'],
])('shows %j as "%s"', (overrides, expectedLabel) => {
  renderComponent(<Statistics provider={createProviderFixture(overrides)} />);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});
