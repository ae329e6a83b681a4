import {CITIES} from '../catalog/cities';
import {isPositionPlausible} from './position';

const [TEHRAN, KARAJ] = CITIES;

it.each([
  ['2.8 km from the centre of Vanak', true, TEHRAN, 'vanak', {lat: 35.745, lng: 51.391}],
  ['3.3 km from the centre of Vanak', false, TEHRAN, 'vanak', {lat: 35.74, lng: 51.391}],
  ['17 km from the centre of Karaj', true, KARAJ, 'chaharbagh', {lat: 35.833, lng: 50.8}],
  ['in Vanak, for Karaj', false, KARAJ, 'azimiyeh', {lat: 35.77, lng: 51.391}],
  ['in a city without a centre', true, {...KARAJ, center: null}, 'azimiyeh', {lat: 30, lng: 50}],
])('a position %s is plausible: %s', (_title, isExpected, city, baseDistrictId, position) => {
  expect(isPositionPlausible(city, baseDistrictId, position)).toBe(isExpected);
});
