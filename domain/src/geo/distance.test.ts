import fc from 'fast-check';
import {calculateDistanceKm, roundCoordinates} from './distance';

const tehranPosition = fc.record({
  lat: fc.double({min: 35.5, max: 35.9, noNaN: true}),
  lng: fc.double({min: 50.8, max: 51.7, noNaN: true}),
});

describe('calculateDistanceKm', () => {
  it('measures one degree of latitude as 111.2 km', () => {
    expect(calculateDistanceKm({lat: 35, lng: 51}, {lat: 36, lng: 51})).toBeCloseTo(111.2, 1);
  });

  it('measures one degree of longitude at latitude 60 as 55.6 km', () => {
    expect(calculateDistanceKm({lat: 60, lng: 51}, {lat: 60, lng: 52})).toBeCloseTo(55.6, 1);
  });

  it('is symmetric', () => {
    fc.assert(
      fc.property(tehranPosition, tehranPosition, (first, second) => {
        expect(calculateDistanceKm(first, second)).toBeCloseTo(calculateDistanceKm(second, first));
      }),
      {seed: 1},
    );
  });
});

describe('roundCoordinates', () => {
  it('rounds to the nearest 0.005 degree', () => {
    expect(roundCoordinates({lat: 35.72341, lng: 51.40712})).toEqual({lat: 35.725, lng: 51.405});
  });

  it('moves a position by less than 400 m', () => {
    fc.assert(
      fc.property(tehranPosition, position => {
        expect(calculateDistanceKm(position, roundCoordinates(position))).toBeLessThan(0.4);
      }),
      {seed: 1},
    );
  });
});
