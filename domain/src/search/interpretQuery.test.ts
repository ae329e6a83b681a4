import {interpretQuery} from '.';
import {CITIES} from '../catalog/cities';

const [TEHRAN, KARAJ] = CITIES;

it('reads every part of one sentence', () => {
  expect(interpretQuery('بوی گاز میاد ونک فوری', TEHRAN)).toEqual({
    areaId: 'vanak',
    isUrgent: true,
    gender: null,
    safetyTopic: 'gas',
  });
});

describe('areaId', () => {
  it.each([
    ['لوله کش ونک', 'vanak'],
    ['قالیشویی در سعادت اباد', 'saadatabad'],
    ['نجار تهران پارس', 'tehranpars'],
    ['برقکار منطقه ۵', 'zone-5'],
    ['برقکار منطقهٔ بیست و دو', 'zone-22'],
    ['plumber in Poonak', 'punak'],
    ['برقکار منطقه ۲۳', null],
    ['پرستار سالمند', null],
    ['نظافت استخر', null],
    ['علی هاشمی', null],
    ['باربری به شیراز', null],
    ['لوله کش گوهردشت', null],
  ])('for %s in Tehran is %s', (query, expectedId) => {
    expect(interpretQuery(query, TEHRAN).areaId).toBe(expectedId);
  });

  it('is the first phase of a district that is named without one', () => {
    expect(interpretQuery('لوله کش گوهردشت', KARAJ).areaId).toBe('gohardasht-1');
  });

  it.each(CITIES)('is found for the full name of each district of $id', city => {
    const missedDistricts = city.districts.filter(
      ({id, name}) => interpretQuery(`نجار محله ${name.fa}`, city).areaId !== id,
    );

    expect(missedDistricts).toEqual([]);
  });
});

it.each([
  ['برقکار فوررری', true],
  ['شبانه‌روزی', true],
  ['کلیدساز ۲۴ ساعته', true],
  ['emergency plumber', true],
  ['برق اضطراری', false],
  ['نقاش، فوری نیست', false],
  ['لوله کش', false],
])('isUrgent for %s is %s', (query, expectedValue) => {
  expect(interpretQuery(query, TEHRAN).isUrgent).toBe(expectedValue);
});

it.each([
  ['نظافتچی خانم', 'female'],
  ['خانم برای نظافت', 'female'],
  ['پرستار زن', 'female'],
  ['female tutor', 'female'],
  ['نظافتچی آقا', 'male'],
  ['آقای کریمی', null],
  ['خانم کریمی', null],
  ['علی آقا', null],
  ['فنر زن', null],
  ['پرستار برای خانم مسن', null],
])('gender for %s is %s', (query, expectedGender) => {
  expect(interpretQuery(query, TEHRAN).gender).toBe(expectedGender);
});

describe.each([
  [
    'gas',
    [
      'بوی گاز',
      'بو گاز میاد',
      'گاز نشت کرده',
      'نشتی لوله گاز',
      'گازگرفتگی',
      'مونوکسید کربن',
      'it smells like gas',
      'booye gaz',
    ],
  ],
  [
    'fire',
    [
      'خونه آتیش گرفته',
      'آتش‌سوزی',
      'از پریز دود میاد',
      'بوی سیم سوخته',
      'دود',
      'the oven is on fire',
      'smoke from the socket',
    ],
  ],
  ['electricShock', ['برق‌گرفتگی', 'بچه رو برق گرفت', 'بدنه لباسشویی برق داره', 'I got a shock']],
  [
    'flooding',
    [
      'آب‌گرفتگی',
      'خونه رو آب برداشته',
      'لوله آب ترکیده',
      'زیرزمین پر آب شده',
      'the kitchen is flooded',
    ],
  ],
  [
    null,
    [
      'تعمیر اجاق گاز',
      'شارژ گاز کولر',
      'نشت گاز یخچال',
      'بوی بد کولر گازی',
      'لوله‌کشی گاز',
      'نصب دودکش',
      'شارژ کپسول آتش‌نشانی',
      'سیستم اعلام حریق',
      'install a smoke alarm',
      'لوله آب گرفته',
      'راه آب گرفتگی داره',
      'گاز گرفتن سگ',
      '',
    ],
  ],
])('safetyTopic %s', (expectedTopic, queries) => {
  it.each(queries)('is the topic of %j', query => {
    expect(interpretQuery(query, TEHRAN).safetyTopic).toBe(expectedTopic);
  });
});
