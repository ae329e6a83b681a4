import {calculateDistanceKm} from '../../geo/distance';
import {WHOLE_CITY_AREA_ID, parseZoneNumber} from '../serviceAreas';
import {CITIES} from '.';

const [tehran, karaj] = CITIES;

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe.each(CITIES)('districts of $id', ({districts}) => {
  const ids = districts.map(({id}) => id);
  const persianNames = districts.map(({name}) => name.fa);
  const englishNames = districts.map(({name}) => name.en);

  it.each([
    ['ids', ids],
    ['Persian names', persianNames],
    ['English names', englishNames],
  ])('have unique %s', (_field, values) => {
    expect(findDuplicates(values)).toEqual([]);
  });

  it('have kebab-case ids', () => {
    expect(ids.filter(id => !/^[a-z]+(-[a-z0-9]+)*$/.test(id))).toEqual([]);
  });

  it('have no id that denotes a zone or the whole city', () => {
    expect(ids.filter(id => id === WHOLE_CITY_AREA_ID || parseZoneNumber(id) !== null)).toEqual([]);
  });

  it('have Persian names without Arabic letter forms or ASCII alphanumerics', () => {
    expect(persianNames.filter(name => /[يكa-z0-9]/i.test(name))).toEqual([]);
  });

  it('have no space before the suffix آباد', () => {
    expect(persianNames.filter(name => / [آا]باد/.test(name))).toEqual([]);
  });

  it('have English names in Latin script', () => {
    expect(englishNames.filter(name => !/^[A-Z][\w ()–-]+$/.test(name))).toEqual([]);
  });
});

describe('Tehran', () => {
  it('has districts in each of the zones 1 to 22', () => {
    const zoneNumbers = new Set(tehran.districts.map(({zoneNumber}) => zoneNumber));

    expect([...zoneNumbers]).toEqual(Array.from({length: 22}, (_, index) => index + 1));
  });

  it('has every district centre within 30 km of the city centre', () => {
    const distancesKm = tehran.districts.map(({center}) =>
      calculateDistanceKm({lat: 35.7, lng: 51.4}, center),
    );

    expect(Math.max(...distancesKm)).toBeLessThan(30);
  });

  it.each([
    ['یوسف‌آباد', 'yusefabad', 6],
    ['امیرآباد', 'amirabad', 6],
    ['ونک', 'vanak', 3],
    ['تجریش', 'tajrish', 1],
    ['گیشا', 'gisha', 2],
    ['عباس‌آباد', 'abbasabad', 7],
    ['سعادت‌آباد', 'saadatabad', 2],
    ['تهرانپارس', 'tehranpars', 8],
    ['نارمک', 'narmak', 4],
    ['پونک', 'punak', 2],
  ])('lists %s as %s in zone %i', (persianName, id, zoneNumber) => {
    const district = tehran.districts.find(({name}) => name.fa === persianName);

    expect(district).toMatchObject({id, zoneNumber});
  });
});

describe('Karaj', () => {
  it('has no district centres', () => {
    expect(karaj.districts.filter(({center}) => center !== null)).toEqual([]);
  });
});
