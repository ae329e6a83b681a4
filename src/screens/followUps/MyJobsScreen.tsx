import type {ReactElement} from 'react';
import {FollowUpList} from './FollowUpList';

export function MyJobsScreen(): ReactElement {
  return <FollowUpList partyRole="provider" />;
}
