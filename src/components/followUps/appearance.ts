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
import type {Hue, Tone} from '../../theme';
import type {IconName} from '../art/Icon';

/** A display state, or `Proposed` while the customer can accept another time. */
export type FollowUpStatus = FollowUpDisplayState | 'Proposed';

export function getFollowUpStatus(followUp: FollowUp, now: EpochMs): FollowUpStatus {
  return findOpenProposal(followUp, now) === null
    ? getFollowUpDisplayState(followUp, now)
    : 'Proposed';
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
  hue: Hue;
}

const COMMAND_ICONS: Record<FollowUpCommand | 'inCalendar', Omit<CommandAppearance, 'label'>> = {
  confirm: {icon: 'check', hue: 'green'},
  acknowledgeTimeChange: {icon: 'check', hue: 'green'},
  acceptProposal: {icon: 'check', hue: 'green'},
  propose: {icon: 'clock-edit-outline', hue: 'blue'},
  share: {icon: 'share-variant-outline', hue: 'cyan'},
  bookAgain: {icon: 'calendar-refresh-outline', hue: 'green'},
  findAnother: {icon: 'account-search-outline', hue: 'blue'},
  skipVisit: {icon: 'calendar-minus', hue: 'red'},
  endSeries: {icon: 'repeat-off', hue: 'red'},
  markDone: {icon: 'check-all', hue: 'green'},
  edit: {icon: 'pencil-outline', hue: 'blue'},
  addToCalendar: {icon: 'calendar-plus', hue: 'violet'},
  inCalendar: {icon: 'calendar-check', hue: 'violet'},
  review: {icon: 'star-outline', hue: 'amber'},
  viewProvider: {icon: 'account-outline', hue: 'teal'},
  decline: {icon: 'minus-circle-outline', hue: 'red'},
  cancel: {icon: 'calendar-remove-outline', hue: 'red'},
  block: {icon: 'account-cancel-outline', hue: 'red'},
};

/** Returns a function that gives the label and icon of a command on `followUp`. */
export function useCommandAppearance(
  followUp: FollowUp,
): (command: FollowUpCommand) => CommandAppearance {
  const {t} = useLocale();
  const isInCalendar = useFollowUpStore(({calendarLinks}) => followUp.id in calendarLinks);
  return command => {
    const name = command === 'addToCalendar' && isInCalendar ? 'inCalendar' : command;
    return {...COMMAND_ICONS[name], label: t(`followUps.commands.${name}`)};
  };
}
