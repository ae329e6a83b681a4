import {createPersistedStore} from './createPersistedStore';

export const useFollowUpStore = createPersistedStore('followUps', {});
