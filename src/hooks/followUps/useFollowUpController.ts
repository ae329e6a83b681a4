import {
  findConflictingItem,
  type AgendaItem,
  type EpochMs,
  type FollowUp,
  type FollowUpCommand,
  type ServerCommand,
} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useState} from 'react';
import {callFunction} from '../../services/api/callFunction';
import {sendCommand, type CommandRequest} from '../../services/api/followUpsApi';
import {getServerTime} from '../../store/clockStore';
import {addCalendarEvent} from '../../sync/calendar/calendarEvents';
import {useIsListShifting} from '../useIsListShifting';
import {useLocale} from '../useLocale';
import {useServices} from '../useServices';
import {useSubmission} from '../useSubmission';
import {useToast} from '../useToast';
import {useUpcomingAgendaItems} from './useAgenda';
import {useExternalApps} from './useExternalApps';
import {useFindAnotherProvider} from './useFindAnotherProvider';

type FollowUpRequest =
  CommandRequest | {command: 'propose'; followUp: FollowUp; proposedTime: EpochMs};

/** A command selects its confirmation; `confirm` and `acknowledgeTimeChange` a conflict warning. */
export type CommandDialogKind = 'menu' | 'propose' | Exclude<ServerCommand, 'acceptProposal'>;

interface FollowUpDialog {
  kind: CommandDialogKind | 'reviewOffer' | 'calendarDenied';
  /** The version that the user saw when the dialog opened. */
  followUp: FollowUp;
}

export interface FollowUpController {
  dialog: FollowUpDialog | null;
  mutation: UseMutationResult<void, Error, FollowUpRequest>;
  /** Disables the response buttons of every card; see `useIsListShifting`. */
  isListShifting: boolean;
  /** Opens a confirmation first where `command` needs one. */
  runCommand(command: FollowUpCommand, followUp: FollowUp): void;
  findConflict(visit: Pick<FollowUp, 'id' | 'scheduledAt'>): AgendaItem | undefined;
  openMenu(followUp: FollowUp): void;
  closeDialog(): void;
}

function isDialogOfRequest(dialog: FollowUpDialog | null, request: FollowUpRequest): boolean {
  return dialog?.kind === request.command && dialog.followUp.id === request.followUp.id;
}

/**
 * Runs commands for a screen, which also renders `FollowUpDialogs`. A card cannot hold this state,
 * because it unmounts when its item changes tabs.
 */
export function useFollowUpController(): FollowUpController {
  const {t} = useLocale();
  const {firebase, calendar} = useServices();
  const navigation = useNavigation();
  const toast = useToast();
  const agendaItems = useUpcomingAgendaItems();
  const {shareVisit} = useExternalApps();
  const findAnotherProvider = useFindAnotherProvider();
  const [dialog, setDialog] = useState<FollowUpDialog | null>(null);

  function sendRequest(request: FollowUpRequest): Promise<void> {
    const {id, revision} = request.followUp;
    return request.command === 'propose'
      ? callFunction(firebase, 'proposeFollowUpTime', {
          id,
          revision,
          proposedTime: request.proposedTime,
        })
      : sendCommand(firebase, request);
  }

  const mutation = useSubmission(sendRequest, {
    onSuccess(_result, request) {
      const {command, followUp} = request;
      if (command === 'markDone') {
        setDialog({kind: 'reviewOffer', followUp});
      } else {
        setDialog(openDialog => (isDialogOfRequest(openDialog, request) ? null : openDialog));
        toast.showSuccess(t(`followUps.results.${command}`));
      }
    },
    onError(error, request) {
      // An open confirmation shows the error itself.
      if (!isDialogOfRequest(dialog, request)) {
        toast.showError(error);
      }
    },
  });

  const isListShifting = useIsListShifting(mutation);

  const calendarMutation = useMutation({
    mutationFn: (followUp: FollowUp) => addCalendarEvent(calendar, followUp),
    onSuccess: (isAdded, followUp) =>
      isAdded
        ? toast.showSuccess(t('followUps.results.addToCalendar'))
        : setDialog({kind: 'calendarDenied', followUp}),
    onError: error => toast.showError(error),
  });

  function requestConfirmation(kind: CommandDialogKind, followUp: FollowUp): void {
    mutation.reset();
    setDialog({kind, followUp});
  }

  function runCommand(command: FollowUpCommand, followUp: FollowUp): void {
    const {id: followUpId, providerId, scheduledAt, categoryId, title} = followUp;
    setDialog(null);
    switch (command) {
      case 'confirm':
      case 'acknowledgeTimeChange':
        return findConflictingItem(followUp, agendaItems)
          ? requestConfirmation(command, followUp)
          : mutation.mutate({command, followUp});
      case 'acceptProposal':
        return mutation.mutate({command, followUp});
      case 'markDone':
        return scheduledAt > getServerTime()
          ? requestConfirmation(command, followUp)
          : mutation.mutate({command, followUp});
      case 'decline':
      case 'cancel':
      case 'skipVisit':
      case 'endSeries':
      case 'propose':
      case 'block':
        return requestConfirmation(command, followUp);
      case 'addToCalendar':
        return calendarMutation.mutate(followUp);
      case 'edit':
        return navigation.navigate('FollowUpForm', {providerId, followUpId});
      case 'bookAgain':
        return navigation.navigate('FollowUpForm', {providerId, categoryId, title});
      case 'findAnother':
        return findAnotherProvider(followUp);
      case 'share':
        return shareVisit(followUp);
      case 'review':
        return navigation.navigate('WriteReview', {providerId});
      case 'viewProvider':
        return navigation.navigate('ProviderPage', {providerId});
    }
  }

  return {
    dialog,
    mutation,
    isListShifting,
    runCommand,
    findConflict: visit => findConflictingItem(visit, agendaItems),
    openMenu: followUp => setDialog({kind: 'menu', followUp}),
    closeDialog: () => setDialog(null),
  };
}
