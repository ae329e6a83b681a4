import {updateProviderDraft, type WizardStep} from '../../src/store/providerDraftStore';
import {installFakeMediaStore} from './providerApp';
import {createTestApp, pressControl} from './testApp';

export async function openWizard() {
  await pressControl('Profile', 'tab');
  await pressControl('Become a specialist');
}

async function createCustomerApp() {
  const app = createTestApp();
  const {id: userId} = await app.backend.insertUser({phone: '09351112233'});
  return {...app, userId, mediaStore: installFakeMediaStore(app, userId)};
}

/** Opens the wizard on a draft at `step`, with the default values. */
export async function launchWizardAt(step: WizardStep) {
  const app = await createCustomerApp();
  updateProviderDraft({step});
  await app.launchSignedIn(app.userId);
  await openWizard();
  return app;
}

/** Opens the wizard's summary on a draft that the backend accepts. */
export async function launchCompletedWizard() {
  const app = await createCustomerApp();
  await app.backend.writeCatalog();
  const values = {
    categoryIds: ['faucet-installation'],
    baseDistrictId: 'vanak',
    districts: ['all'],
    description: 'I have installed faucets for 18 years.',
    photoKey: await app.mediaStore.upload({uri: 'file:///photo.jpg'}, 'profile'),
    identityFileKey: await app.mediaStore.upload({uri: 'file:///card.jpg'}, 'identity'),
  };
  updateProviderDraft({step: 'summary', values});
  await app.launchSignedIn(app.userId);
  await openWizard();
  return {...app, values};
}
