import {HOUR_MS, findOpenProposal, findScheduleError, type EpochMs} from '@havali/domain';
import {useState, type ReactElement} from 'react';
import {useCallable} from '../../hooks/useCallable';
import {useLocale} from '../../hooks/useLocale';
import {useToast} from '../../hooks/useToast';
import {describeFullTime} from '../../i18n/describeSchedule';
import {useNow} from '../../store/clockStore';
import {OnlineSubmitButton} from '../forms/OnlineSubmitButton';
import {Sheet} from '../overlays/Sheet';
import {ScheduleFields} from '../schedule/ScheduleFields';
import {Text} from '../text/Text';
import {ConflictWarning} from './ConflictWarning';
import type {FollowUpControlProps} from './ResponseButtons';

/** Returns the first time, in steps of an hour after the current one, that is ahead and free. */
function suggestTime(
  {followUp: {id, scheduledAt}, controller}: FollowUpControlProps,
  now: EpochMs,
): EpochMs {
  let time = scheduledAt + HOUR_MS;
  while (time <= now || controller.findConflict({id, scheduledAt: time})) {
    time += HOUR_MS;
  }
  return time;
}

export function ProposalSheet(props: FollowUpControlProps): ReactElement {
  const {t, language} = useLocale();
  const toast = useToast();
  const now = useNow();
  const {id, revision, scheduledAt, customerName} = props.followUp;
  const {closeDialog, findConflict} = props.controller;
  const [proposedTime, setProposedTime] = useState(
    () => findOpenProposal(props.followUp, now) ?? suggestTime(props, now),
  );
  const scheduleError = findScheduleError(proposedTime, now);
  const proposal = useCallable('proposeFollowUpTime', {
    onSuccess() {
      closeDialog();
      toast.showSuccess(t('proposal.sent'));
    },
  });
  return (
    <Sheet isOpen title={t('followUps.commands.propose')} onClose={closeDialog}>
      <Text color="textSecondary">
        {t('proposal.message', {
          name: customerName,
          time: describeFullTime(t, language, scheduledAt),
        })}
      </Text>
      <ScheduleFields
        scheduledAt={proposedTime}
        errorCode={scheduleError}
        onChange={setProposedTime}
      />
      <ConflictWarning
        scheduledAt={proposedTime}
        conflictingItem={findConflict({id, scheduledAt: proposedTime})}
      />
      <OnlineSubmitButton
        label={t('proposal.submit')}
        offlineMessage={t('followUpForm.offline')}
        mutation={proposal}
        disabled={scheduleError !== null || proposedTime === scheduledAt}
        onPress={() => proposal.mutate({id, revision, proposedTime})}
      />
    </Sheet>
  );
}
