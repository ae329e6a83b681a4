import {readFileSync} from 'node:fs';
import path from 'node:path';
import {createCategoryIndex, searchCategories} from '..';
import {CATEGORIES} from '../../catalog/categories';

const index = createCategoryIndex(CATEGORIES);

function readPhrases(fileName) {
  const [, ...rows] = readFileSync(path.join(__dirname, fileName), 'utf8').trim().split('\n');
  return rows.map(row => {
    const [idList, query] = row.split('\t');
    return {query, expectedIds: idList.split(' ')};
  });
}

function isInTopThree({query, expectedIds}) {
  return searchCategories(index, query)
    .slice(0, 3)
    .some(category => expectedIds.includes(category.id));
}

describe('category search accuracy', () => {
  it('ranks an expected category in the top three for every tuning phrase', () => {
    const phrases = readPhrases('tuningPhrases.tsv');

    expect(phrases.filter(phrase => !isInTopThree(phrase))).toEqual([]);
  });

  it('ranks an expected category in the top three for 95% of held-out phrases', () => {
    const phrases = readPhrases('heldOutPhrases.tsv');

    expect(phrases.filter(isInTopThree).length / phrases.length).toBeGreaterThanOrEqual(0.95);
  });
});
