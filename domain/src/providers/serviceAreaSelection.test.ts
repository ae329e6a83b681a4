import {toggleServiceArea} from './serviceAreaSelection';

const CITY = {
  districts: [
    {id: 'tajrish', zoneNumber: 1},
    {id: 'vanak', zoneNumber: 3},
    {id: 'darrous', zoneNumber: 3},
    {id: 'unzoned', zoneNumber: null},
  ],
};

describe('toggleServiceArea', () => {
  it.each([
    ['adds a district', ['tajrish'], 'vanak', ['tajrish', 'vanak']],
    ['removes a district', ['tajrish', 'vanak'], 'vanak', ['tajrish']],
    ['removes a zone', ['zone-3'], 'zone-3', []],
    ['removes an id that the city no longer has', ['retired'], 'retired', []],
    ['replaces districts with their zone', ['tajrish', 'vanak'], 'zone-3', ['tajrish', 'zone-3']],
    ['replaces every area with the city', ['zone-1', 'vanak'], 'all', ['all']],
    ['keeps the rest of a zone', ['zone-3'], 'vanak', ['darrous']],
    ['keeps the rest of the city', ['all'], 'vanak', ['zone-1', 'darrous', 'unzoned']],
  ])('%s', (_description, selectedIds, areaId, expectedIds) => {
    expect(toggleServiceArea(CITY, selectedIds, areaId)).toEqual(expectedIds);
  });
});
