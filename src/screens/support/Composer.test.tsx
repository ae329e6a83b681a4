import {screen} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {fillField} from '../../../test/app/testApp';
import {Composer} from './Composer';

async function renderWithDraft(text: string) {
  renderComponent(<Composer />);
  await fillField('Your message', text);
}

it.each([
  ['whitespace', ' \n ', true],
  ['1000 characters', 'x'.repeat(1000), false],
  ['1001 characters', 'x'.repeat(1001), true],
])('validates a draft of %s', async (_description, text, isDisabled) => {
  await renderWithDraft(text);

  expect(screen.getByRole('button', {name: 'Send', disabled: isDisabled})).toBeOnTheScreen();
});

it('counts the characters of a long draft', async () => {
  await renderWithDraft('x'.repeat(800));

  expect(screen.getByText('800 of 1000')).toBeOnTheScreen();
});

it('names the limit of an overlong draft', async () => {
  await renderWithDraft('x'.repeat(1001));

  expect(screen.getByText('Use at most 1000 characters')).toBeOnTheScreen();
});
