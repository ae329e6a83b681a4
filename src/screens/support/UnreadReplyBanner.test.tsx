import {screen} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {createUserFixture} from '../../../test/support/fixtures';
import {UnreadReplyBanner} from './UnreadReplyBanner';

it('announces a message rather than a reply, because support can write first', () => {
  renderComponent(<UnreadReplyBanner />, {user: createUserFixture({unreadSupportCount: 1})});

  expect(screen.getByText('You have a new message from support.')).toBeOnTheScreen();
});
