import {
  findOpenProposal,
  getFollowUpDisplayState,
  type EpochMs,
  type FollowUp,
} from '@havali/domain';
import type {ReactElement} from 'react';
import {getFollowUpStatus} from '../../components/followUps/appearance';
import {VisitTime} from '../../components/followUps/VisitTime';
import {Column} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {useLocale} from '../../hooks/useLocale';
import {describeDayAndTime, describeFullTime, describeSeries} from '../../i18n/describeSchedule';
import {useNow} from '../../store/clockStore';
import {getOwnRole} from '../../store/sessionStore';
import {isTimeChangeNotAnswered} from './describeStatus';
import {ProgressSteps} from './ProgressSteps';

function SeriesLine({followUp: {series}}: {followUp: FollowUp}): ReactElement | null {
  const {t} = useLocale();
  return series ? <Text color="onLead">{describeSeries(t, series)}</Text> : null;
}

function ProposalLead({
  followUp,
  proposedTime,
}: {
  followUp: FollowUp;
  proposedTime: EpochMs;
}): ReactElement {
  const {t, language} = useLocale();
  const time = describeFullTime(t, language, followUp.scheduledAt);
  return (
    <>
      <Column>
        <Text color="onLead" weight="bold">
          {t('followUpDetail.proposedTime')}
        </Text>
        <VisitTime hasCountdown instant={proposedTime} />
        <SeriesLine followUp={followUp} />
      </Column>
      <Text color="onLead" weight="medium">
        {t('followUpDetail.replacedTime', {time})}
      </Text>
    </>
  );
}

/** The lead block: the customer's open proposal, the outcome without a visit, or else the time. */
export function FollowUpLead({followUp}: {followUp: FollowUp}): ReactElement {
  const {t, language} = useLocale();
  const now = useNow();
  const state = getFollowUpDisplayState(followUp, now);
  const proposedTime = findOpenProposal(followUp, now);
  if (proposedTime !== null && getOwnRole(followUp) === 'customer') {
    return <ProposalLead followUp={followUp} proposedTime={proposedTime} />;
  }
  if (state === 'Declined' || state === 'Cancelled' || state === 'NotAnswered') {
    return (
      <Column>
        <Text variant="display" color="onLead">
          {t(
            proposedTime === null
              ? `followUpDetail.outcomes.${state}`
              : 'followUps.states.Proposed',
          )}
        </Text>
        <Text color="onLead">{describeDayAndTime(t, language, followUp.scheduledAt, now)}</Text>
        <SeriesLine followUp={followUp} />
      </Column>
    );
  }
  return (
    <>
      <Column>
        <VisitTime instant={followUp.scheduledAt} hasCountdown={state !== 'Done'} />
        <SeriesLine followUp={followUp} />
      </Column>
      <ProgressSteps
        state={state}
        status={getFollowUpStatus(followUp, now)}
        isTimeChangeNotAnswered={isTimeChangeNotAnswered(followUp, now)}
      />
    </>
  );
}
