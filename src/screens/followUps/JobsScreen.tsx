import type {ReactElement} from 'react';
import {FollowUpList} from './FollowUpList';

export function JobsScreen(): ReactElement {
  return <FollowUpList partyRole="provider" />;
}
