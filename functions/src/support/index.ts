import {listSupportMessages} from './listSupportMessages';
import {listSupportThreads} from './listSupportThreads';
import {replyToSupportThread} from './replyToSupportThread';
import {sendSupportMessage} from './sendSupportMessage';

export const SUPPORT_CALLABLES = {
  listSupportMessages,
  listSupportThreads,
  replyToSupportThread,
  sendSupportMessage,
};
