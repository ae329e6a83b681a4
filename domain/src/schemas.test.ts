import {
  displayNameSchema,
  followUpFormSchema,
  licenseFormSchema,
  reviewFormSchema,
  supportTextSchema,
} from '.';

const reviewTextSchema = reviewFormSchema.shape.text;

describe.each([
  ['name', displayNameSchema],
  ['follow-up title', followUpFormSchema.shape.title],
  ['license title', licenseFormSchema.shape.title],
  ['review', reviewTextSchema],
  ['support message', supportTextSchema],
])('a %s', (_name, schema) => {
  it.each([
    '200c',
    '200d',
    '200f',
    '3164',
    '115f',
    'ffa0',
    '2800',
    '00ad',
    'fe0f',
    '064e',
    'e0041',
  ])('is rejected when it has only U+%s', codePoint => {
    const text = String.fromCodePoint(parseInt(codePoint, 16)).repeat(12);

    expect(schema.safeParse(text).success).toBe(false);
  });

  it('loses a direction override', () => {
    expect(schema.parse('Nima \u202eKarimi')).toBe('Nima Karimi');
  });

  it('is rejected as too long at a million characters', () => {
    expect(schema.safeParse('a \n'.repeat(333_334)).error.issues).toMatchObject([
      {code: 'too_big'},
    ]);
  });
});

it.each([
  ['follow-up', followUpFormSchema],
  ['license', licenseFormSchema],
])('puts a %s title on one line', (_name, formSchema) => {
  expect(formSchema.shape.title.parse('Gas\r\n\n fitting')).toBe('Gas fitting');
});

describe('displayNameSchema', () => {
  it.each([
    'علی\u200cرضا حسن\u200cزاده',
    'محمّد',
    'تأسیسات ۱۱۰ (کرج)',
    'Zoë O’Neil-Smith Jr.',
    '李明',
    '<b>A+</b>',
  ])('keeps %s', name => {
    expect(displayNameSchema.parse(name)).toBe(name);
  });

  it.each([
    ['line breaks', 'Nima\n\u2028Karimi', 'Nima Karimi'],
    ['pasted direction marks', '\u202b\u200fسارا کمالی\u200e\u202c', 'سارا کمالی'],
    ['stray half-spaces', '\u200cعلی\u200c\u200cرضا\u200c کمالی\u200c', 'علی\u200cرضا کمالی'],
    ['check marks', 'Nima ✅ ✔️ ☑ ✓ √', 'Nima'],
    ['other badges', '🔵Nima🛡️Karimi Ⓥ \u{f0791}', 'Nima Karimi'],
  ])('removes %s', (_description, name, expectedName) => {
    expect(displayNameSchema.parse(name)).toBe(expectedName);
  });

  it.each(['12', '...', 'A.', 'ــــ', 'م\u200c\u3164', '✅✅'])(
    'rejects %s, which lacks two letters',
    name => {
      expect(displayNameSchema.safeParse(name).success).toBe(false);
    },
  );
});

describe('a review text', () => {
  it.each([
    ['line feeds', '\n'],
    ['CRLF pairs', '\r\n'],
    ['paragraph separators', '\u2029'],
    ['lines of invisible characters', '\n \u200c\u3164\n'],
  ])('has one blank line in place of 900 %s', (_description, separator) => {
    expect(reviewTextSchema.parse(`Very bad${separator.repeat(900)}work`)).toBe('Very bad\n\nwork');
  });

  it.each([
    ['half-spaces', '\u200c'],
    ['spaces', ' '],
    ['line breaks', '\n'],
  ])('does not reach the minimum through %s', (_description, padding) => {
    expect(reviewTextSchema.safeParse(`Bad${padding.repeat(20)}work`).error?.issues).toMatchObject([
      {code: 'too_small', minimum: 10},
    ]);
  });

  it.each([
    'Good work!',
    'کارش را خوب می\u200cداند 👨\u200d🔧 ❤️ ✅',
    'Pros:\n  - fast\n\nCons: none',
  ])('keeps %j', text => {
    expect(reviewTextSchema.parse(text)).toBe(text);
  });
});
