import {readFileSync} from 'node:fs';
import path from 'node:path';
import {fa} from '@faker-js/faker';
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

function findIds(query) {
  const ids = searchCategories(index, query).map(category => category.id);
  return ids.length > 0 ? ids : ['none'];
}

function isInTopThree({query, expectedIds}) {
  return findIds(query)
    .slice(0, 3)
    .some(id => expectedIds.includes(id));
}

function getGroupId(categoryId) {
  return CATEGORIES.find(category => category.id === categoryId)?.parentId ?? categoryId;
}

/** Returns the share of `phrases` whose first `resultCount` results are all in an expected group. */
function calculateCleanShare(phrases, resultCount) {
  const cleanPhrases = phrases.filter(({query, expectedIds}) =>
    findIds(query)
      .slice(0, resultCount)
      .every(id => expectedIds.map(getGroupId).includes(getGroupId(id))),
  );
  return cleanPhrases.length / phrases.length;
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

  it('ranks an expected group first for 95% of held-out phrases', () => {
    expect(calculateCleanShare(readPhrases('heldOutPhrases.tsv'), 1)).toBeGreaterThanOrEqual(0.95);
  });

  it('ranks no other group in the top three for 85% of held-out phrases', () => {
    expect(calculateCleanShare(readPhrases('heldOutPhrases.tsv'), 3)).toBeGreaterThanOrEqual(0.85);
  });

  it("suggests no category for 91% of Faker's Persian given names and surnames", () => {
    const names = [fa.person.first_name, fa.person.last_name].flatMap(Object.values).flat();
    const phrases = [...new Set(names)].map(query => ({query, expectedIds: ['none']}));

    expect(calculateCleanShare(phrases, 1)).toBeGreaterThanOrEqual(0.91);
  });
});
