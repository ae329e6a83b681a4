import {blockCustomer, unblockCustomer} from './blocks';
import {listPublicContent} from './listPublicContent';
import {removeContent} from './removeContent';
import {closeReport, listReports, submitReport} from './reports';
import {setReviewHidden} from './setReviewHidden';

export const MODERATION_CALLABLES = {
  blockCustomer,
  unblockCustomer,
  submitReport,
  listReports,
  closeReport,
  setReviewHidden,
  listPublicContent,
  removeContent,
};
