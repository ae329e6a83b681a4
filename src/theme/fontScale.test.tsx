import {screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {renderComponent} from '../../test/app/renderComponent';
import {Icon} from '../components/art/Icon';
import {ListRow} from '../components/layout/ListRow';
import {Screen} from '../components/layout/Screen';
import {Text} from '../components/text/Text';

// An icon is a character of a private-use plane.
const ICON_PATTERN = /\p{Co}/u;

function queryIcon() {
  return screen.queryByText(ICON_PATTERN, {includeHiddenElements: true});
}

it.each([
  ['Header', 1.4],
  ['Content', 2],
  ['Footer', 1.4],
])("limits the font scale of a screen's %s to %d", (text, expectedScale) => {
  renderComponent(
    <Screen header={<Text>Header</Text>} footer={<Text>Footer</Text>}>
      <Text>Content</Text>
    </Screen>,
  );

  expect(screen.getByText(text)).toHaveProp('maxFontSizeMultiplier', expectedScale);
});

it.each([
  [16, {allowFontScaling: true, maxFontSizeMultiplier: 1.5}],
  [24, {allowFontScaling: true, maxFontSizeMultiplier: 1.25}],
  [64, {allowFontScaling: false}],
])('scales an icon of size %d with %j', (size, expectedProps) => {
  renderComponent(<Icon name="star" size={size} />);

  expect(queryIcon().props).toMatchObject(expectedProps);
});

it.each([
  [320, 1, true],
  [390, 2, true],
  [320, 2, false],
])('at width %d and font scale %d, shows the icon of a row: %s', (width, fontScale, isShown) => {
  Dimensions.set({window: {width, height: 640, scale: 2, fontScale}});

  renderComponent(<ListRow icon="star" title="Reviews" />);

  expect(queryIcon() !== null).toBe(isShown);
});
