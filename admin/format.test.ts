import {formatError, formatTable, sanitizeText} from './format';

describe('sanitizeText', () => {
  it.each([
    ['\u001b[31mred\u001b[0m', 'red'],
    ['\u001b]0;title\u0007text', 'text'],
    ['\u009b2Jtext', 'text'],
    ['first\r\nsecond\u2028third', 'first second third'],
    ['a\b\u0000b', 'a b'],
    ['a\u202eb', 'a b'],
    ['لوله‌کشی', 'لوله‌کشی'],
  ])('converts case %# to one printable line', (text, expected) => {
    expect(sanitizeText(text)).toBe(expected);
  });
});

describe('formatTable', () => {
  it('aligns the columns under their headings', () => {
    expect(
      formatTable([
        {ID: 'long-id', NAME: 'Reza'},
        {ID: 'b', NAME: null},
      ]).split('\n'),
    ).toEqual(['ID       NAME', 'long-id  Reza', 'b        -']);
  });

  it('reports an empty result', () => {
    expect(formatTable([])).toBe('No results.');
  });
});

describe('formatError', () => {
  it('joins a multi-line message', () => {
    expect(formatError(new Error('first\nsecond'))).toBe('error: first second');
  });
});
