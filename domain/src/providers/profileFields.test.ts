import {getProfileFields} from './profileFields';

const CITY = {districts: [{id: 'vanak', center: {lat: 35.767, lng: 51.398}}]};

describe('getProfileFields', () => {
  it.each([
    [{lat: 35.767, lng: 51.398}, null],
    [{lat: null, lng: null}, null],
    [
      {lat: 35.7, lng: 51.405},
      {lat: 35.7, lng: 51.405},
    ],
  ])('maps the coordinates %j to the position %j', (coordinates, expectedPosition) => {
    const provider = {baseDistrictId: 'vanak', ...coordinates};

    expect(getProfileFields(provider, CITY).position).toEqual(expectedPosition);
  });
});
