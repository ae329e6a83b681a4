import {sanitizeInput} from './sanitizeInput';

describe('sanitizeInput', () => {
  it('replaces a nested lone surrogate and keeps a whole emoji', () => {
    expect(sanitizeInput({texts: ['👍\ud83d']})).toEqual({texts: ['👍\ufffd']});
  });

  it('rejects an array of more than 2,000 items', () => {
    expect(() => sanitizeInput({ids: Array(2001).fill('id')})).toThrow(
      'An array must have at most 2000 items; received 2001',
    );
  });
});
