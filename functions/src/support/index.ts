import {closeSupportThread} from './closeSupportThread';
import {listSupportMessages} from './listSupportMessages';
import {listSupportThreads} from './listSupportThreads';
import {replyToSupportThread} from './replyToSupportThread';
import {sendSupportMessage} from './sendSupportMessage';

export const SUPPORT_CALLABLES = {
  closeSupportThread,
  listSupportMessages,
  listSupportThreads,
  replyToSupportThread,
  sendSupportMessage,
};
