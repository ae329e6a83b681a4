import {createProfileFields} from '../../../test/support/providerFixtures';
import {createTestContext} from '../../../test/support/testContext';
import {writeCatalog} from '../admin/writeCatalog';
import {resolveProfileFields} from './resolveProfileFields';

it.each([
  ['Vanak', 'tehran', 'naziabad', {lat: 35.77, lng: 51.39}],
  ['Mashhad', 'karaj', 'azimiyeh', {lat: 36.3, lng: 59.6}],
])('rejects a position in %s for %s/%s', async (_name, cityId, baseDistrictId, position) => {
  const context = createTestContext();
  await writeCatalog(context);
  const fields = createProfileFields({cityId, baseDistrictId, districts: ['all'], position});

  await expect(resolveProfileFields(context, fields)).rejects.toThrow(/^position:/);
});
