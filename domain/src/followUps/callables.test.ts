import {followUpFormSchema} from './callables';

const VALUES = {title: 'Fix the faucet', note: '', scheduledAt: 1_800_000_000_000, leadMinutes: 60};

describe('followUpFormSchema', () => {
  it('trims the title and keeps its half-space', () => {
    expect(followUpFormSchema.parse({...VALUES, title: ' لوله‌کشی\n'}).title).toBe('لوله‌کشی');
  });

  it('accepts the maximum lengths', () => {
    const values = {...VALUES, title: 'x'.repeat(80), note: 'x'.repeat(500)};

    expect(followUpFormSchema.parse(values)).toEqual(values);
  });

  it.each([
    ['title', 'of 2 characters after trimming', ' ab '],
    ['title', 'of 81 characters', 'x'.repeat(81)],
    ['note', 'of 501 characters', 'x'.repeat(501)],
    ['leadMinutes', 'of 30', 30],
    ['scheduledAt', 'that is a string', '2027-01-10'],
  ])('rejects a %s %s', (field, _title, value) => {
    const {error} = followUpFormSchema.safeParse({...VALUES, [field]: value});

    expect(error?.issues).toMatchObject([{path: [field]}]);
  });
});
