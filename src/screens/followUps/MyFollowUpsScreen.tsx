import type {ReactElement} from 'react';
import {FollowUpList} from './FollowUpList';

export function MyFollowUpsScreen(): ReactElement {
  return <FollowUpList partyRole="customer" />;
}
