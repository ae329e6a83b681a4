import {FakeSmsSender} from '../fakes/FakeSmsSender';

export const devSmsSender = new FakeSmsSender();
