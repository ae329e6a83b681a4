import {createProfileFields, setUpProvider} from '../../../test/support/providerFixtures';
import {exhaustRateLimit} from '../../../test/support/rateLimits';
import {EDIT_RATE_LIMIT} from './editRateLimit';
import {updateAvailability} from './updateAvailability';
import {updateProviderProfile} from './updateProviderProfile';
import {updateStatedDetails} from './updateStatedDetails';

describe('EDIT_RATE_LIMIT', () => {
  it.each([
    ['updateAvailability', updateAvailability, {workingHours: null, isAway: true}],
    ['updateProviderProfile', updateProviderProfile, createProfileFields()],
    [
      'updateStatedDetails',
      updateStatedDetails,
      {prices: [], experienceYearCount: null, warrantyMonthCount: null, gender: null},
    ],
  ])('applies to %s', async (_name, runCallable, input) => {
    const {context, caller} = await setUpProvider();
    const {phone} = (await context.collections.users.doc(caller.userId).get()).data();
    await exhaustRateLimit(context, EDIT_RATE_LIMIT, phone);

    await expect(runCallable(context, caller, input)).rejects.toMatchObject({code: 'rateLimited'});
  });
});
