import {createPersistedStore} from './createPersistedStore';

export const useSupportStore = createPersistedStore('support', {});
