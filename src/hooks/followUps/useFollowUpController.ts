import {
  findConflictingItem,
  type AgendaItem,
  type FollowUp,
  type FollowUpCommand,
  type ServerCommand,
} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useState} from 'react';
import {sendCommand, type CommandRequest} from '../../services/api/followUpsApi';
import {getServerTime} from '../../store/clockStore';
import {useIsListShifting} from '../useIsListShifting';
import {useLocale} from '../useLocale';
import {useServices} from '../useServices';
import {useSubmission} from '../useSubmission';
import {useToast} from '../useToast';
import {addCalendarEvent} from '../../sync/calendar/calendarEvents';
import {useUpcomingAgendaItems} from './useAgenda';
import {useExternalApps} from './useExternalApps';
import {useFindAnotherProvider} from './useFindAnotherProvider';

interface FollowUpDialog {
  /** A command's dialog is its confirmation. For the two that accept a time, it warns of a conflict. */
  kind:
    | 'menu'
    | 'propose'
    | 'reviewOffer'
    | 'calendarDenied'
    | Exclude<ServerCommand, 'acceptProposal'>;
  followUp: FollowUp;
}

export interface FollowUpController {
  dialog: FollowUpDialog | null;
  mutation: UseMutationResult<void, Error, CommandRequest>;
  /** Disables the response buttons of every card; see `useIsListShifting`. */
  isListShifting: boolean;
  /** Opens a confirmation first where `command` needs one. */
  runCommand(command: FollowUpCommand, followUp: FollowUp): void;
  findConflict(visit: Pick<FollowUp, 'id' | 'scheduledAt'>): AgendaItem | undefined;
  openMenu(followUp: FollowUp): void;
  closeDialog(): void;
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

  function sendRequest(request: CommandRequest): Promise<void> {
    return sendCommand(firebase, request);
  }

  const mutation = useSubmission(sendRequest, {
    onSuccess(_result, {command, followUp}) {
      if (command === 'markDone') {
        setDialog({kind: 'reviewOffer', followUp});
      } else {
        setDialog(openDialog => (openDialog?.kind === command ? null : openDialog));
        toast.showSuccess(t(`followUps.results.${command}`));
      }
    },
    onError(error, {command}) {
      // An open confirmation shows the error itself.
      if (dialog?.kind !== command) {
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

  function requestConfirmation(kind: FollowUpDialog['kind'], followUp: FollowUp): void {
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
