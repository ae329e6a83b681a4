import {
  findOpenProposal,
  getFollowUpDisplayState,
  type EpochMs,
  type FollowUp,
  type FollowUpCommand,
  type FollowUpDisplayState,
} from '@havali/domain';
import {useLocale} from '../../hooks/useLocale';
import {useFollowUpStore} from '../../store/followUpStore';
import type {Tone} from '../../theme';
import type {IconName} from '../art/Icon';

/** A display state, or `Proposed` while the customer can accept another time. */
export type FollowUpStatus = FollowUpDisplayState | 'Proposed';

/** A moved time that the provider never acknowledged stays `TimeChanged` after it has passed. */
export function getFollowUpStatus(followUp: FollowUp, now: EpochMs): FollowUpStatus {
  if (findOpenProposal(followUp, now) !== null) {
    return 'Proposed';
  }
  const state = getFollowUpDisplayState(followUp, now);
  return state === 'AwaitingDone' && followUp.isTimeChanged ? 'TimeChanged' : state;
}

export const STATE_APPEARANCES: Record<FollowUpStatus, {tone: Tone; icon: IconName}> = {
  Pending: {tone: 'warning', icon: 'clock-outline'},
  Proposed: {tone: 'warning', icon: 'clock-edit-outline'},
  Confirmed: {tone: 'primary', icon: 'check'},
  TimeChanged: {tone: 'warning', icon: 'update'},
  AwaitingDone: {tone: 'primary', icon: 'check'},
  Done: {tone: 'info', icon: 'check-all'},
  Missed: {tone: 'danger', icon: 'clock-alert-outline'},
  NotAnswered: {tone: 'neutral', icon: 'clock-remove-outline'},
  Declined: {tone: 'neutral', icon: 'minus-circle-outline'},
  Cancelled: {tone: 'neutral', icon: 'close'},
};

interface CommandAppearance {
  label: string;
  icon: IconName;
}

const COMMAND_ICONS: Record<FollowUpCommand | 'inCalendar', IconName> = {
  confirm: 'check',
  acknowledgeTimeChange: 'check',
  acceptProposal: 'check',
  propose: 'clock-edit-outline',
  share: 'share-variant-outline',
  bookAgain: 'calendar-refresh-outline',
  findAnother: 'account-search-outline',
  skipVisit: 'calendar-minus',
  endSeries: 'repeat-off',
  markDone: 'check-all',
  edit: 'pencil-outline',
  addToCalendar: 'calendar-plus',
  inCalendar: 'calendar-check',
  review: 'star-outline',
  viewProvider: 'account-outline',
  decline: 'minus-circle-outline',
  cancel: 'calendar-remove-outline',
  block: 'account-cancel-outline',
};

/** Returns a function that gives the label and icon of a command on `followUp`. */
export function useCommandAppearance(
  followUp: FollowUp,
): (command: FollowUpCommand) => CommandAppearance {
  const {t} = useLocale();
  const isInCalendar = useFollowUpStore(({calendarLinks}) => followUp.id in calendarLinks);
  return command => {
    const name = command === 'addToCalendar' && isInCalendar ? 'inCalendar' : command;
    return {icon: COMMAND_ICONS[name], label: t(`followUps.commands.${name}`)};
  };
}
