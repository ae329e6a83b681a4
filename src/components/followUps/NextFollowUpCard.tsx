import type {ReactElement} from 'react';
import {useUpcomingFollowUps} from '../../hooks/followUps/useFollowUps';
import {useNow} from '../../store/clockStore';
import {FollowUpCard} from './FollowUpCard';

/** The customer's next job or, when none is ahead, the latest that is not yet marked done. */
export function NextFollowUpCard(): ReactElement | null {
  const now = useNow();
  const followUps = useUpcomingFollowUps('customer');
  const followUp = followUps.find(({scheduledAt}) => scheduledAt > now) ?? followUps.at(-1);
  return followUp ? <FollowUpCard hasPartyName followUp={followUp} /> : null;
}
