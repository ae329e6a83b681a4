import {clampOffset} from './clampOffset';

it.each([
  {offset: 90, scale: 1, expectedOffset: 0},
  {offset: 90, scale: 2, expectedOffset: 90},
  {offset: 500, scale: 2, expectedOffset: 200},
  {offset: -900, scale: 4, expectedOffset: -600},
])(
  'limits $offset at scale $scale to $expectedOffset in a viewport of 400',
  ({offset, scale, expectedOffset}) => {
    expect(clampOffset(offset, scale, 400)).toBe(expectedOffset);
  },
);
