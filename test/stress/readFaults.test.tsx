import {createProviderLink} from '@havali/domain';
import {screen} from '@testing-library/react-native';
import {doc} from 'firebase/firestore';
import {watchDocument} from '../../src/services/api/firestoreReads';
import {readFirstSnapshot} from '../../src/services/api/subscriptions';
import {PROVIDER_ID, getListedNames} from '../app/directory';
import {pressControl} from '../app/testApp';
import {FAULTS} from './faultProxy';
import {createProxiedApp} from './proxiedApp';

describe.each(FAULTS)('Firestore fault %s', fault => {
  it('shows an error for an unvisited list, and loads it on Retry after recovery', async () => {
    const app = await createProxiedApp();
    app.firestoreProxy.injectFault(fault);
    await app.launchApp();
    await pressControl('Plumbing');
    await screen.findByText('This did not load');
    await app.firestoreProxy.startForwarding();

    await pressControl('Retry');

    expect(await screen.findByText('Reza Ahmadi')).toBeOnTheScreen();
  });

  it('shows a visited list with its age', async () => {
    const app = await createProxiedApp();
    await app.launchApp();
    await pressControl('Plumbing');
    await screen.findByText('Reza Ahmadi');
    app.firestoreProxy.injectFault(fault);
    await app.restartApp();

    await pressControl('Plumbing');

    expect(await screen.findByText(/^Could not refresh\. Last updated/)).toBeOnTheScreen();
    expect(getListedNames()).toEqual(['Reza Ahmadi']);
  });

  it('reports a provider page as unreachable instead of unlisted', async () => {
    const app = await createProxiedApp();
    await app.launchApp();
    app.firestoreProxy.injectFault(fault);

    await app.updateDevice({pendingLinkUrl: createProviderLink(PROVIDER_ID)});

    expect(await screen.findByText(/^We could not reach Havali/)).toBeOnTheScreen();
  });

  it('fails a live query, and answers its retry after recovery', async () => {
    const app = await createProxiedApp();
    await app.launchSignedIn(app.provider.userId);
    app.firestoreProxy.injectFault(fault);
    const subscribe = watchDocument(doc(app.services.firebase.firestore, 'providers', PROVIDER_ID));
    await expect(readFirstSnapshot(subscribe)).rejects.toMatchObject({code: 'unreachable'});
    await app.firestoreProxy.startForwarding();

    const provider = await readFirstSnapshot(subscribe);

    expect(provider).toMatchObject({displayName: 'Reza Ahmadi'});
  });
});
