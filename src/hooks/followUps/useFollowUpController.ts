import type {FollowUp, FollowUpCommand, ServerCommand} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useState} from 'react';
import {sendCommand} from '../../services/api/followUpsApi';
import {getServerTime} from '../../store/clockStore';
import {useIsListShifting} from '../useIsListShifting';
import {useLocale} from '../useLocale';
import {useServices} from '../useServices';
import {useSubmission} from '../useSubmission';
import {useToast} from '../useToast';
import {addCalendarEvent} from '../../sync/calendar/calendarEvents';

interface FollowUpDialog {
  kind: 'menu' | 'reviewOffer' | 'calendarDenied' | 'decline' | 'cancel' | 'block' | 'markDone';
  followUp: FollowUp;
}

interface CommandRequest {
  command: ServerCommand;
  followUp: FollowUp;
}

export interface FollowUpController {
  dialog: FollowUpDialog | null;
  mutation: UseMutationResult<void, Error, CommandRequest>;
  /** Disables the response buttons of every card; see `useIsListShifting`. */
  isListShifting: boolean;
  /** Opens a confirmation first where `command` needs one. */
  runCommand(command: FollowUpCommand, followUp: FollowUp): void;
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
  const [dialog, setDialog] = useState<FollowUpDialog | null>(null);

  function sendRequest({command, followUp}: CommandRequest): Promise<void> {
    return sendCommand(firebase, command, followUp);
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
    const {id: followUpId, providerId, scheduledAt} = followUp;
    setDialog(null);
    switch (command) {
      case 'confirm':
      case 'acknowledgeTimeChange':
        return mutation.mutate({command, followUp});
      case 'markDone':
        return scheduledAt > getServerTime()
          ? requestConfirmation(command, followUp)
          : mutation.mutate({command, followUp});
      case 'decline':
      case 'cancel':
      case 'block':
        return requestConfirmation(command, followUp);
      case 'addToCalendar':
        return calendarMutation.mutate(followUp);
      case 'edit':
        return navigation.navigate('FollowUpForm', {providerId, followUpId});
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
    openMenu: followUp => setDialog({kind: 'menu', followUp}),
    closeDialog: () => setDialog(null),
  };
}
