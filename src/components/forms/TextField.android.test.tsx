import {fireEvent, screen} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {TextField} from './TextField';

function renderInput(props, language = 'fa') {
  renderComponent(<TextField label="Field" {...props} />, {language});
  return screen.getByLabelText('Field');
}

describe('a right-aligned single-line field', () => {
  it('is a multiline input whose return key submits', () => {
    expect(renderInput({}).props).toMatchObject({multiline: true, submitBehavior: 'blurAndSubmit'});
  });

  it('replaces a pasted line break with a space', () => {
    const onChangeText = jest.fn();

    fireEvent.changeText(renderInput({onChangeText}), 'تعمیر\r\nکولر');

    expect(onChangeText.mock.calls).toEqual([['تعمیر کولر']]);
  });
});

it('keeps the line breaks of a multiline field', () => {
  const onChangeText = jest.fn();

  fireEvent.changeText(renderInput({multiline: true, onChangeText}), 'تعمیر\nکولر');

  expect(onChangeText.mock.calls).toEqual([['تعمیر\nکولر']]);
});

it('keeps a left-aligned field single-line', () => {
  expect(renderInput({}, 'en').props.multiline).toBeFalsy();
});

it.each(['tel', 'numeric'])('lays out a field with inputMode %s left to right', inputMode => {
  expect(renderInput({inputMode})).toHaveStyle({direction: 'ltr', textAlign: 'left'});
});

it.each([
  ['en', 'تعمیر کولر', 'right'],
  ['fa', 'Cooler repair', 'left'],
  ['fa', '', 'right'],
])(
  'in %s, aligns a multiline field with the value "%s" to the %s',
  (language, value, textAlign) => {
    expect(renderInput({multiline: true, value}, language)).toHaveStyle({textAlign});
  },
);
