import {createPersistedStore} from './createPersistedStore';

export const useProviderDraftStore = createPersistedStore('providerDraft', {});
