import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import {CATEGORIES} from '.';

const groups = CATEGORIES.filter(category => category.parentId === null);
const skills = CATEGORIES.filter(category => category.parentId !== null);

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('CATEGORIES', () => {
  it('has more than 300 skills', () => {
    expect(skills.length).toBeGreaterThan(300);
  });

  it('starts with the eight groups of the Home screen', () => {
    expect(groups.slice(0, 8).map(group => group.id)).toEqual([
      'cleaning',
      'plumbing',
      'electrical',
      'cooling',
      'heating',
      'appliances',
      'carpentry',
      'gardening',
    ]);
  });

  it('has unique ids', () => {
    expect(findDuplicates(CATEGORIES.map(category => category.id))).toEqual([]);
  });

  it('has kebab-case ids', () => {
    expect(CATEGORIES.filter(({id}) => !/^[a-z]+(-[a-z]+)*$/.test(id))).toEqual([]);
  });

  it.each(['fa', 'en'])('has unique names in %s', language => {
    expect(findDuplicates(CATEGORIES.map(category => category.name[language]))).toEqual([]);
  });

  it('uses only icons in the glyph map', () => {
    expect(CATEGORIES.filter(({iconKey}) => !(iconKey in glyphMap))).toEqual([]);
  });

  it.each([
    ['Persian', /[ا-ی]/],
    ['English', /[a-z]/i],
  ])('gives every category a synonym in %s', (_language, letterPattern) => {
    expect(CATEGORIES.filter(({synonyms}) => !letterPattern.test(synonyms.join()))).toEqual([]);
  });

  it('splits every synonym list at its separators', () => {
    const synonyms = CATEGORIES.flatMap(category => category.synonyms);

    expect(synonyms.filter(synonym => /[,،]|^\s|\s$|^$/.test(synonym))).toEqual([]);
  });

  it('contains no Arabic kaf or yeh', () => {
    expect(JSON.stringify(CATEGORIES)).not.toMatch(/[\u0643\u064a]/);
  });
});
