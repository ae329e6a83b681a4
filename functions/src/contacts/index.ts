import {claimContactEvents} from './claimContactEvents';
import {logContactEvent} from './logContactEvent';

export const CONTACT_CALLABLES = {claimContactEvents, logContactEvent};
