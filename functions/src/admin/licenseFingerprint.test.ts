import {insertAdminCaller} from '../../../test/support/insertFixtures';
import {setUpProvider, submitLicense, uploadImage} from '../../../test/support/providerFixtures';
import {addLicense} from '../providers/licenses';
import {decideLicense} from './decisions';
import {listPendingApprovals} from './listPendingApprovals';

it.each(['type', 'title', 'fileKey'])(
  'refuses to approve a license whose %s changed after it was listed',
  async fieldName => {
    const {context, caller} = await setUpProvider();
    const admin = await insertAdminCaller(context);
    const input = await submitLicense(context, caller);
    const [{id, fingerprint}] = await listPendingApprovals(context, admin, {});
    const changes = {
      type: 'trade',
      title: 'Master plumber',
      fileKey: await uploadImage(context, caller, 'license'),
    };
    await addLicense(context, caller, {...input, [fieldName]: changes[fieldName]});

    await expect(
      decideLicense(context, admin, {id, fingerprint, decision: {status: 'Approved'}}),
    ).rejects.toMatchObject({code: 'staleRevision'});
  },
);
