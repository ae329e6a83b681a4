import {checkFollowUpEligibility} from './checkFollowUpEligibility';
import {checkOtherPartyNotifications} from './checkOtherPartyNotifications';
import {createFollowUp} from './createFollowUp';
import {dispatchReminders} from './dispatchReminders';
import {editFollowUp} from './editFollowUp';
import {expireFollowUps} from './expireFollowUps';
import {acceptProposedTime, proposeFollowUpTime} from './proposals';
import {continueSeries} from './series';
import {
  acknowledgeTimeChange,
  cancelFollowUp,
  confirmFollowUp,
  declineFollowUp,
  markFollowUpDone,
} from './transitions';

export const FOLLOW_UP_CALLABLES = {
  checkFollowUpEligibility,
  checkOtherPartyNotifications,
  createFollowUp,
  editFollowUp,
  confirmFollowUp,
  declineFollowUp,
  cancelFollowUp,
  markFollowUpDone,
  acknowledgeTimeChange,
  proposeFollowUpTime,
  acceptProposedTime,
};

export const FOLLOW_UP_TASKS = {
  continueSeries: {schedule: 'every 1 minutes', run: continueSeries},
  dispatchReminders: {schedule: 'every 1 minutes', run: dispatchReminders},
  expireFollowUps: {schedule: 'every 1 minutes', run: expireFollowUps},
};
