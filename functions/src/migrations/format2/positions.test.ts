import {FieldValue} from 'firebase-admin/firestore';
import {FORMAT_1_IDS, insertFormat1Data} from '../../../../test/format1/serverFixture';
import {runCommand} from '../../../../test/support/adminCommands';
import {createTestContext} from '../../../../test/support/testContext';
import {writeCatalog} from '../../admin/writeCatalog';

it.each([
  [
    {cityId: 'tehran', baseDistrictId: 'naziabad', lat: 35.77, lng: 51.39},
    {lat: 35.642, lng: 51.402},
  ],
  [
    {cityId: 'karaj', baseDistrictId: 'azimiyeh', lat: 36.3, lng: 59.6},
    {lat: null, lng: null},
  ],
])('resets the position of %j to %j', async (fields, expectedCoordinates) => {
  const context = createTestContext();
  await insertFormat1Data(context);
  await writeCatalog(context);
  await context.collections.cities.doc('karaj').update({center: FieldValue.delete()});
  const reference = context.collections.providers.doc(FORMAT_1_IDS.providerId);
  await reference.update(fields);

  await runCommand(context, 'migrate');

  expect((await reference.get()).data()).toMatchObject(expectedCoordinates);
});
