import fc from 'fast-check';
import {normalizeSearchText} from './normalization';

describe('normalizeSearchText', () => {
  it.each([
    ['Arabic kaf and yeh', 'كاشي كاري', 'کاشی کاری'],
    ['alef maksura', 'مصطفى', 'مصطفی'],
    ['teh marbuta', 'تهوية', 'تهویه'],
    ['alef with madda', 'آبگرمکن', 'ابگرمکن'],
    ['letters with hamza', 'تأسیسات رضائی خانۀ', 'تاسیسات رضایی خانه'],
    ['presentation forms', '\ufedb\ufeee\ufedf\ufeae', 'کولر'],
    ['Persian diacritics', 'نَجّار', 'نجار'],
    ['tatweel', 'کـــولر', 'کولر'],
    ['a half-space', 'لوله\u200cکشی', 'لوله کشی'],
    ['direction marks', '\u200fکو\u200eلر\u202c', 'کولر'],
    ['Persian and Arabic digits', '۲۰۶ ٤٠٥', '206 405'],
    ['punctuation and emoji', ' «کولر»،  آبی؟ 🙏', 'کولر ابی'],
    ['Latin case and accents', 'FAÇADE', 'facade'],
    ['apostrophes', "Men's won’t", 'mens wont'],
  ])('normalizes %s', (_description, text, expectedText) => {
    expect(normalizeSearchText(text)).toBe(expectedText);
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(fc.string({unit: 'grapheme'}), text => {
        const normalizedText = normalizeSearchText(text);

        expect(normalizeSearchText(normalizedText)).toBe(normalizedText);
      }),
      {seed: 1},
    );
  });
});
