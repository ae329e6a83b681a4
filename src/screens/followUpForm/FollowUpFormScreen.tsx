import type {ReactElement} from 'react';
import type {RootScreenProps} from '../../navigation/routes';
import {CreateFollowUp} from './CreateFollowUp';
import {EditFollowUp} from './EditFollowUp';

export function FollowUpFormScreen(props: RootScreenProps<'FollowUpForm'>): ReactElement {
  const {followUpId} = props.route.params;
  return followUpId ? <EditFollowUp followUpId={followUpId} /> : <CreateFollowUp {...props} />;
}
