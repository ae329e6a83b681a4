import {HOUR_MS, findOpenProposal, findScheduleError, type EpochMs} from '@havali/domain';
import {useState, type ReactElement} from 'react';
import {useLocale} from '../../hooks/useLocale';
import {describeFullTime} from '../../i18n/describeSchedule';
import {useNow} from '../../store/clockStore';
import {FormLock} from '../forms/FormLock';
import {OnlineSubmitButton} from '../forms/OnlineSubmitButton';
import {Sheet} from '../overlays/Sheet';
import {ScheduleFields} from '../schedule/ScheduleFields';
import {Text} from '../text/Text';
import {ConflictWarning} from './ConflictWarning';
import type {FollowUpControlProps} from './ResponseButtons';

/** Returns the first future time without a conflict, in steps of an hour from `scheduledAt`. */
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
  const now = useNow();
  const {followUp, controller} = props;
  const {id, scheduledAt, customerName} = followUp;
  const {mutation, closeDialog, findConflict} = controller;
  const [proposedTime, setProposedTime] = useState(
    () => findOpenProposal(followUp, now) ?? suggestTime(props, now),
  );
  const scheduleError = findScheduleError(proposedTime, now);
  return (
    <Sheet isOpen title={t('followUps.commands.propose')} onClose={closeDialog}>
      <Text color="textSecondary">
        {t('proposal.message', {
          name: customerName,
          time: describeFullTime(t, language, scheduledAt),
        })}
      </Text>
      <FormLock isLocked={mutation.isPending}>
        <ScheduleFields
          scheduledAt={proposedTime}
          errorCode={scheduleError}
          onChange={setProposedTime}
        />
      </FormLock>
      <ConflictWarning
        scheduledAt={proposedTime}
        conflictingItem={findConflict({id, scheduledAt: proposedTime})}
      />
      <OnlineSubmitButton
        label={t('proposal.submit')}
        offlineMessage={t('followUpForm.offline')}
        mutation={mutation}
        disabled={scheduleError !== null || proposedTime === scheduledAt}
        onPress={() => mutation.mutate({command: 'propose', followUp, proposedTime})}
      />
    </Sheet>
  );
}
