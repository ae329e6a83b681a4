import type {ReactElement} from 'react';
import {FollowUpCard} from '../../components/followUps/FollowUpCard';
import {useUpcomingFollowUps} from '../../hooks/followUps/useFollowUps';
import {useNow} from '../../store/clockStore';

/** The customer's next follow-up or, when none is in the future, the latest open one. */
export function NextFollowUpCard(): ReactElement | null {
  const now = useNow();
  const followUps = useUpcomingFollowUps('customer');
  const followUp = followUps.find(({scheduledAt}) => scheduledAt > now) ?? followUps.at(-1);
  return followUp ? <FollowUpCard hasPartyName followUp={followUp} /> : null;
}
