import type {FirebaseClients} from '../../../src/services/firebaseClients';
import type {FakeDevice} from '../../fakes/fakeDeviceState';

export function DevPanel(_props: {device: FakeDevice; firebase: FirebaseClients}): null {
  return null;
}
