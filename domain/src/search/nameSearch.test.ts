import {createNameIndex, searchNames} from './nameSearch';

function findNames(names, query, maxCount = 10) {
  return searchNames(createNameIndex(names, String), query, maxCount);
}

describe('searchNames', () => {
  it.each([
    ['a word prefix', 'رضا احمدی', 'احم'],
    ['a substring', 'محمدرضا', 'رضا'],
    ['another word order', 'رضا احمدی', 'احمدی رضا'],
    ['a missing space', 'علی رضا', 'علیرضا'],
    ['an extra space', 'علیرضا', 'علی رضا'],
    ['a space for a half-space', 'یوسف‌آباد', 'یوسف اباد'],
    ['Arabic letter forms in the query', 'علی کریمی', 'علي كريمي'],
    ['Arabic letter forms in the name', 'علي كريمي', 'علی کریمی'],
    ['another letter case', 'Reza Ahmadi', 'AHMADI'],
  ])('matches %s', (_description, name, query) => {
    expect(findNames([name, 'سارا نادری'], query)).toEqual([name]);
  });

  it('requires every word of the query', () => {
    expect(findNames(['رضا کریمی', 'رضا احمدی'], 'رضا احمدی')).toEqual(['رضا احمدی']);
  });

  it('ranks a word prefix above a substring', () => {
    expect(findNames(['Alireza', 'Sara Rezaei'], 'reza')).toEqual(['Sara Rezaei', 'Alireza']);
  });

  it('ranks a word prefix with an extra space above a substring', () => {
    expect(findNames(['Reza Jalali', 'Alireza'], 'ali reza')).toEqual(['Alireza', 'Reza Jalali']);
  });

  it('keeps equal matches in input order', () => {
    expect(findNames(['Reza Zand', 'Ali Reza'], 'reza')).toEqual(['Reza Zand', 'Ali Reza']);
  });

  it('applies maxCount after ranking', () => {
    expect(findNames(['Alireza', 'Hamidreza', 'Reza'], 'reza', 2)).toEqual(['Reza', 'Alireza']);
  });

  it.each(['', '  ', '.*'])('returns nothing for %j', query => {
    expect(findNames(['Reza'], query)).toEqual([]);
  });

  it('returns the indexed items', () => {
    const index = createNameIndex([{id: 'vanak', name: 'ونک'}], district => district.name);

    expect(searchNames(index, 'ونک', 10)).toEqual([{id: 'vanak', name: 'ونک'}]);
  });
});
