import type {City} from '../catalog/models';
import {getZoneAreaId, listZoneNumbers} from '../catalog/serviceAreas';
import {precedesSurname, TITLES} from './lexicon/personNames';
import {normalizeCompound, splitWords} from './normalization';

const MAX_AREA_WORD_COUNT = 5;
const PARENTHESES = /\s*\((.*)\)/;
const ZONE_WORDS = ['منطقه', 'zone', 'district', 'region'];
const PERSIAN_NUMBERS = splitWords(`
  یک دو سه چهار پنج شش هفت هشت نه ده یازده دوازده سیزده چهارده پانزده شانزده هفده هجده نوزده بیست
  بیستویک بیستودو`);
/** The parts of an official name that residents omit. */
const NAME_AFFIXES =
  /^(شهرک|شهید|میدان|کوی|North|South|East|West|Central) | (شمالی|جنوبی|شرقی|غربی|مرکزی|بالا|پایین|فاز .*|Phases? .*)$/g;

/** District names that are more often ordinary words. They count only after one of AREA_MARKERS. */
const AMBIGUOUS_NAMES = new Set(
  splitWords(`
    پرستار استخر دبستان ایران کاج درختی آهنگ بیمه مدیریت بهداشت مخصوص آبشار کن بیسیم چمن ارگ جی
    آزمایش نفت گلها پرواز اشتراکی شکوفه آسمان مخابرات شهرداری سازمانآب بنفشه زنبق مینا هما اوج
    غرب دانشگاهتهران ساماندهی نیلوفر دروس مدرس بازار
    parastar estakhr dabestan iran chaman`),
);
const AREA_MARKERS = new Set(
  splitWords('محله محدوده خیابان میدان حوالی نزدیک اطراف سمت منطقه in near'),
);
/** An area after one of these words is a destination, and not the customer's location. */
const DESTINATION_MARKERS = new Set(['به', 'to']);

/** Unifies the Latin spellings of the long vowels of a normalized name: "poonak" and "punak". */
export function createAreaKey(compound: string): string {
  return compound.replace(/oo|ou/g, 'u').replace(/ee|y/g, 'i');
}

function createAreaIdsByKey(city: City): Map<string, string> {
  const officialNames = city.districts.flatMap(({id, name}) =>
    Object.values(name).map(text => [text, id]),
  );
  const mainNames = officialNames.map(([text, id]) => [text.replace(PARENTHESES, ''), id]);
  const zoneNames = listZoneNumbers(city).flatMap(zoneNumber =>
    [...ZONE_WORDS.map(word => word + zoneNumber), `منطقه${PERSIAN_NUMBERS[zoneNumber - 1]}`].map(
      text => [text, getZoneAreaId(zoneNumber)],
    ),
  );
  const namesByPriority = [
    ...zoneNames,
    ...officialNames,
    ...mainNames,
    ...mainNames.map(([text, id]) => [text.replace(NAME_AFFIXES, ''), id]),
    ...officialNames.map(([text, id]) => [PARENTHESES.exec(text)?.[1] ?? text, id]),
  ];
  // A map keeps the last value of a repeated key.
  const idsByName = new Map(namesByPriority.reverse().map(([text, id]) => [text, id]));
  return new Map(
    Array.from(idsByName, ([text, id]) => [createAreaKey(normalizeCompound(text)), id]),
  );
}

const areaIdsByCity = new WeakMap<City, Map<string, string>>();

/** Returns the city's district and zone ids, by the `createAreaKey` of each of their names. */
export function getAreaIdsByKey(city: City): Map<string, string> {
  const areaIdsByKey = areaIdsByCity.get(city) ?? createAreaIdsByKey(city);
  areaIdsByCity.set(city, areaIdsByKey);
  return areaIdsByKey;
}

function isUsedAsArea(words: string[], startIndex: number, compound: string): boolean {
  const previousWord = words[startIndex - 1];
  const isSurname = precedesSurname(previousWord) || (startIndex === 1 && TITLES.has(previousWord));
  return (
    AREA_MARKERS.has(previousWord) ||
    !(AMBIGUOUS_NAMES.has(compound) || isSurname || DESTINATION_MARKERS.has(previousWord))
  );
}

/** Returns the area with the longest name that normalized `words` contain. */
export function findAreaId(words: string[], city: City): string | null {
  for (let wordCount = MAX_AREA_WORD_COUNT; wordCount > 0; wordCount--) {
    for (let startIndex = words.length - wordCount; startIndex >= 0; startIndex--) {
      const compound = words.slice(startIndex, startIndex + wordCount).join('');
      const areaId = getAreaIdsByKey(city).get(createAreaKey(compound));
      if (areaId && isUsedAsArea(words, startIndex, compound)) {
        return areaId;
      }
    }
  }
  return null;
}
