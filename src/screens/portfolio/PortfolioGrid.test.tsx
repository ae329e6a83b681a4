import {AppError} from '@havali/domain';
import {screen, waitFor} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {pressControl} from '../../../test/app/testApp';
import {createPortfolioFixtures} from '../../../test/support/portfolioFixtures';
import {PortfolioGrid} from './PortfolioGrid';

function renderGrid(reorderPortfolio) {
  renderComponent(<PortfolioGrid isEditing items={createPortfolioFixtures('p1', 3)} />, {
    callables: {reorderPortfolio},
  });
}

function listCaptions() {
  return screen.getAllByText(/^Job \d$/).map(caption => caption.props.children);
}

it.each([
  ['Move photo 3 earlier', ['Job 1', 'Job 3', 'Job 2']],
  ['Move photo 1 later', ['Job 2', 'Job 1', 'Job 3']],
  ['Show photo 3 first', ['Job 3', 'Job 1', 'Job 2']],
])('shows the result of "%s" before the response', async (controlName, expectedCaptions) => {
  renderGrid(() => new Promise(() => {}));

  await pressControl(controlName);

  await waitFor(() => expect(listCaptions()).toEqual(expectedCaptions));
});

it('reverts a move that the server refuses', async () => {
  renderGrid(() => Promise.reject(new AppError('forbidden', 'Refused')));

  await pressControl('Show photo 3 first');

  await screen.findByText('Your account cannot do this.');
  await waitFor(() => expect(listCaptions()).toEqual(['Job 1', 'Job 2', 'Job 3']));
});
