import fc from 'fast-check';
import {createCategoryIndex, searchCategories} from '.';
import {CATEGORIES} from '../catalog/categories';

const index = createCategoryIndex(CATEGORIES);

function findIds(query) {
  return searchCategories(index, query).map(category => category.id);
}

describe('searchCategories', () => {
  it('returns the same results for Arabic and Persian letter forms', () => {
    expect(findIds('كاشي كاري')).toEqual(findIds('کاشی کاری'));
  });

  it.each(['لوله‌کشی', 'لوله کشی', 'لولهکشی'])('ranks plumbing first for %s', query => {
    expect(findIds(query)[0]).toBe('plumbing');
  });

  it.each(['آبگرمکن', 'اب گرمکن', 'آبگرمکن چکه میکنه', 'water heter'])(
    'ranks the four water heater skills first for %s',
    query => {
      expect(findIds(query).slice(0, 4).sort()).toEqual([
        'tank-water-heater-repair',
        'wall-water-heater-repair',
        'water-heater-descaling',
        'water-heater-installation',
      ]);
    },
  );

  it.each([
    ['an appliance name alone', 'آبگرمکن', 'wall-water-heater-repair'],
    ['Arabic letter forms', 'كاشي كاري', 'tiling'],
    ['an elongated letter', 'یخچاااال', 'refrigerator-repair'],
    ['a city name', 'مبل شویی تهران', 'sofa-cleaning'],
    ['a district name that contains a catalogue word', 'نجار باغ فیض', 'carpentry'],
    ['a missing space', 'کاغذدیواری', 'wallpapering'],
    ['a wrong letter', 'یخجال', 'refrigerator-repair'],
    ['a wrong first letter', 'غالیشویی', 'carpet-cleaning'],
    ['a missing first letter', 'lectrician', 'electrical'],
    ['a joined conjunction', 'وماساژ', 'massage'],
    ['an object marker', 'تانکر آب رو بشورن', 'water-tank-cleaning'],
    ['a model name for its subject', 'کولر پراید', 'car-ac-service'],
    ['a missing letter', 'تلوزیون', 'tv-repair'],
    ['transposed letters', 'frigde', 'refrigerator-repair'],
    ['a typo in a spaced compound', 'کلیت ساز', 'locksmith'],
    ['an unfinished word', 'ایزوگ', 'isogam-roofing'],
    ['an unfinished compound', 'مبل شو', 'sofa-cleaning'],
    ['a Persian suffix', 'یخچالمون', 'refrigerator-repair'],
    ['a suffix that drops a final heh', 'مواظب بچم', 'child-care'],
    ['an English suffix', 'babysitting', 'child-care'],
    ['a Tehran pronunciation', 'باغبون', 'gardening'],
    ['a colloquial verb', 'فیوز می پره', 'electrical-fault-repair'],
    ['a symptom as a request for repair', 'دوربین مداربسته سوخته', 'cctv-repair'],
    ['an equivalent word', 'نصاب پکیج', 'combi-boiler-installation'],
    ['a short word that starts longer ones', 'تار', 'tar-lessons'],
    ['a Persian sentence', 'شیر آب چکه می‌کند', 'faucet-repair'],
    ['two correct words that spell a third', 'تعمیر اتو بخار', 'iron-repair'],
    ['a word that is also a suffix', 'رنگ مو', 'hair-coloring'],
    ['a figurative symptom', 'آب حمام یخه', 'wall-water-heater-repair'],
    ['a symptom that decides between two meanings', 'ظرفشویی گرفته', 'drain-unblocking'],
    ['a sentence of generic words', 'water is not going down', 'drain-unblocking'],
    ['an English sentence', 'my tap is dripping', 'faucet-repair'],
  ])('resolves %s', (_description, query, expectedId) => {
    expect(findIds(query)[0]).toBe(expectedId);
  });

  it.each(['fa', 'en'])('ranks every category first for its own name in %s', language => {
    expect(CATEGORIES.filter(({id, name}) => findIds(name[language])[0] !== id)).toEqual([]);
  });

  it('finds every category by each of its synonyms', () => {
    const unmatchedSynonyms = CATEGORIES.flatMap(({id, synonyms}) =>
      synonyms.filter(synonym => !findIds(synonym).includes(id)),
    );

    expect(unmatchedSynonyms).toEqual([]);
  });

  it.each(['zzzz', 'asdfgh', 'ضصثقف', '', '؟!', 'تهران', 'سلام لطفا', 'رضا احمدی'])(
    'returns nothing for %j',
    query => {
      expect(findIds(query)).toEqual([]);
    },
  );

  it('returns nothing for the repair of an unknown subject', () => {
    expect(findIds('submarine repair')).toEqual([]);
  });

  it('omits categories that match only a generic word', () => {
    expect(findIds('تعمیر مایکروویو')).toEqual(['microwave-repair']);
  });

  it.each([
    ['نگهداری موتورخانه', 'boiler-room-service'],
    ['بوی گاز', 'gas-piping'],
  ])('omits trades that only share a word with %s', (query, expectedId) => {
    expect(findIds(query)).toEqual([expectedId]);
  });

  it.each(['عباس کاظمی', 'آقای کریمی', 'karimi', 'fvr;hv'])('guesses no category for %s', query => {
    expect(findIds(query)).toEqual([]);
  });

  it.each(['حسینی', 'فرزین', 'افشار'])('does not drop the first letter of the name %s', query => {
    expect(findIds(query)).toEqual([]);
  });

  it.each(['امینی', 'شیرازی', 'رسول', 'نظری'])('does not correct or stem the name %s', query => {
    expect(findIds(query)).toEqual([]);
  });

  it.each([
    ['lebasshooyi', 'لباسشویی'],
    ['ghalishooyi', 'قالیشویی'],
    ['ghali shuyi', 'قالیشویی'],
    ['nasbe parde', 'نصب پرده'],
    ['asansor', 'آسانسور'],
    ['najjari', 'نجاری'],
  ])('finds for %s what %s finds', (latinQuery, persianQuery) => {
    expect(findIds(latinQuery)).toEqual(findIds(persianQuery));
  });

  it('returns at most 8 categories', () => {
    expect(findIds('نظافت')).toHaveLength(8);
  });

  it('ignores text after 60 characters', () => {
    expect(findIds(`${'z'.repeat(60)} یخچال`)).toEqual([]);
  });

  it('finds a category that is not in the shipped catalogue', () => {
    const category = {
      id: 'beekeeping',
      name: {fa: 'زنبورداری', en: 'Beekeeping'},
      synonyms: [],
      parentId: 'gardening',
      iconKey: 'bee',
    };

    expect(searchCategories(createCategoryIndex([category]), 'زنبور داری')).toEqual([category]);
  });

  it('returns no category twice for any text', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[a-zا-ی (*\\]{0,80}$/), query => {
        const ids = findIds(query);

        expect(new Set(ids).size).toBe(ids.length);
      }),
      {seed: 1},
    );
  });
});
