import {amountTextSchema, formatAmount, parseTomanAmount, spellAmount} from '.';

describe('parseTomanAmount', () => {
  it.each([
    ['۳۰۰٬۰۰۰', 300_000],
    ['300,000', 300_000],
    ['٣٠٠٠٠٠', 300_000],
    ['۳۰۰،۰۰۰ تومان', 300_000],
    [' 300 000 ', 300_000],
    ['\u200f۳۰۰ هزار', 300_000],
    ['۳۰۰هزارتومن', 300_000],
    ['300K', 300_000],
    ['۱٫۵ میلیون', 1_500_000],
    ['۱/۵ ميليون', 1_500_000],
    ['1.15 million toman', 1_150_000],
    ['1.500.000', 1_500_000],
    ['سیصد و پنجاه هزار تومان', 350_000],
    ['یک میلیون و ۲۰۰ هزار', 1_200_000],
    ['۲ میلیون و ۵۰۰ هزار', 2_500_000],
  ])('parses %j as %d', (input, expectedAmount) => {
    expect(parseTomanAmount(input)).toBe(expectedAmount);
  });

  it.each([
    '',
    '0',
    '-300',
    '1.5',
    '1.500',
    '1,5',
    '30,00',
    '۳۰۰ ۴۰۰ هزار',
    'دو سه میلیون',
    'دویست سیصد هزار',
    '300-400',
    '۳۰۰ تا ۴۰۰ هزار',
    '۲ میلیون و ۵۰۰',
    '۵۰۰ هزار و ۲ میلیون',
    '۳۰۰۰۰۰ ریال',
    '1e6',
    'توافقی',
    'هزار',
    '9'.repeat(20),
    '1'.repeat(101),
  ])('returns null for %j', input => {
    expect(parseTomanAmount(input)).toBeNull();
  });
});

describe('formatAmount', () => {
  const cases = [
    [300_000, 'fa', '۳۰۰ هزار'],
    [300_000, 'en', '300,000'],
    [1_500_000, 'fa', '۱٫۵ میلیون'],
    [9_000_000, 'en', '9 million'],
    [1_255_000, 'fa', '۱٬۲۵۵٬۰۰۰'],
    [12_500, 'fa', '۱۲٬۵۰۰'],
    [2_000_000_000, 'en', '2 billion'],
  ] as const;

  it.each(cases)('formats %d in %s as %s', (amount, language, expectedText) => {
    expect(formatAmount(amount, language)).toBe(expectedText);
  });

  it.each(cases)('formats %d in %s so that it parses again', (amount, language) => {
    expect(parseTomanAmount(formatAmount(amount, language))).toBe(amount);
  });
});

it.each([
  [300_000, 'fa', 'سیصد هزار'],
  [1_500_000, 'fa', 'یک میلیون و پانصد هزار'],
  [2_000_015, 'fa', 'دو میلیون و پانزده'],
  [345_000, 'en', 'three hundred forty five thousand'],
  [20_000_000, 'en', 'twenty million'],
] as const)('spells %d in %s', (amount, language, expectedText) => {
  expect(spellAmount(amount, language)).toBe(expectedText);
});

describe('amountTextSchema', () => {
  it('outputs null for a blank text', () => {
    expect(amountTextSchema.parse('  ')).toBeNull();
  });

  it.each([
    ['1.500', 'tomanAmount'],
    ['300', 'minTomanAmount'],
    ['11 billion', 'maxTomanAmount'],
  ])('rejects %j with the rule %s', (text, rule) => {
    expect(amountTextSchema.safeParse(text).error?.issues).toMatchObject([{params: {rule}}]);
  });
});
