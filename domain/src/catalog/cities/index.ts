import type {City, District} from '../models';
import karajDistricts from './karajDistricts.json';
import tehranDistricts from './tehranDistricts.json';

type DistrictRow = [id: string, fa: string, en: string];
type ZonedDistrictRow = [...DistrictRow, zoneNumber: number, lat: number, lng: number];

function parseDistrict([id, fa, en]: DistrictRow): District {
  return {id, name: {fa, en}, zoneNumber: null, center: null};
}

function parseZonedDistrict([id, fa, en, zoneNumber, lat, lng]: ZonedDistrictRow): District {
  return {id, name: {fa, en}, zoneNumber, center: {lat, lng}};
}

/** A district id is unique within its city only. */
export const CITIES: City[] = [
  {
    id: 'tehran',
    name: {fa: 'تهران', en: 'Tehran'},
    active: true,
    districts: (tehranDistricts as ZonedDistrictRow[]).map(parseZonedDistrict),
  },
  {
    id: 'karaj',
    name: {fa: 'کرج', en: 'Karaj'},
    active: true,
    center: {lat: 35.833, lng: 50.992},
    districts: (karajDistricts as DistrictRow[]).map(parseDistrict),
  },
];
