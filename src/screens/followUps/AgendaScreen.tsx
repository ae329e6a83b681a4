import type {ReactElement} from 'react';
import {FollowUpList} from './FollowUpList';

export function AgendaScreen(): ReactElement {
  return <FollowUpList partyRole="provider" />;
}
