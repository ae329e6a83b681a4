import {createFollowUpFixture} from '../../../test/support/followUpFixtures';
import {listContinuations} from './commands';

it.each([
  [false, ['bookAgain', 'findAnother']],
  [true, ['findAnother', 'bookAgain']],
])('after a cancelled visit with isSeriesEnd %s offers %j', (isSeriesEnd, expectedCommands) => {
  const followUp = createFollowUpFixture({
    state: 'Cancelled',
    series: {visitNumber: 1, visitCount: 4},
    closure: {actor: 'customer', reason: null, isSeriesEnd},
  });

  expect(listContinuations(followUp, 'customer', followUp.createdAt)).toEqual(expectedCommands);
});
