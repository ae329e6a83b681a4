import {FakeObjectStorage} from '../fakes/FakeObjectStorage';

export const devObjectStorage = new FakeObjectStorage();
