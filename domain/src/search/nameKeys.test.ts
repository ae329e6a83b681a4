import {listNameKeyPrefixes, listNameKeys, listNameQueryKeys, matchesNameKeys} from './nameKeys';

describe.each([
  ['تهماسبی', 'رضا طهماسبی', true],
  ['آقای کریمی', 'مهدی کریمی', true],
  ['karimi', 'مهدی کریمی', true],
  ['كريم', 'مهدی کریمی', true],
  ['کریمی مهدی', 'مهدی کریمی', true],
  ['احمدی', 'Reza Ahmadi', true],
  ['fateme hoseini', 'فاطمه حسینی', true],
  ['morteza mousavi', 'مرتضی موسوی', true],
  ['محمدرضا', 'محمد رضا قاسمی', true],
  ['محمد قاسمی', 'محمد رضا قاسمی', true],
  ['عباس کاظمی', 'عباس کریمی', false],
  ['احمدی', 'علی محمدی', false],
  ['؟!', 'علی محمدی', false],
])('the query %s and the name %s', (query, name, isMatch) => {
  it(`match on the phone: ${isMatch}`, () => {
    expect(matchesNameKeys(listNameKeys(name), listNameQueryKeys(query))).toBe(isMatch);
  });

  it(`share a stored key: ${isMatch}`, () => {
    expect(listNameQueryKeys(query).some(key => listNameKeyPrefixes(name).includes(key))).toBe(
      isMatch,
    );
  });
});
