import {logContactEvent} from './logContactEvent';

export const CONTACT_CALLABLES = {logContactEvent};
