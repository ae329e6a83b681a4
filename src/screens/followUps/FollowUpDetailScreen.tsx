import type {ReactElement} from 'react';
import {FollowUpDialogs} from '../../components/followUps/FollowUpDialogs';
import {VisitFallback} from '../../components/followUps/VisitFallback';
import {useFollowUpController} from '../../hooks/followUps/useFollowUpController';
import {useFollowUp} from '../../hooks/followUps/useFollowUps';
import type {RootScreenProps} from '../../navigation/routes';
import {useUserId} from '../../store/sessionStore';
import {DeletedFollowUp} from '../system/DeletedFollowUp';
import {FollowUpDetails} from './FollowUpDetails';

export function FollowUpDetailScreen({route}: RootScreenProps<'FollowUpDetail'>): ReactElement {
  const isGuest = useUserId() === null;
  const {followUpId, listedFollowUp, saveResult} = route.params;
  const query = useFollowUp(followUpId, listedFollowUp);
  const controller = useFollowUpController();
  if (isGuest || !query.data) {
    return (
      <VisitFallback query={query}>
        <DeletedFollowUp followUpId={followUpId} />
      </VisitFallback>
    );
  }
  return (
    <>
      <FollowUpDetails followUp={query.data} controller={controller} saveResult={saveResult} />
      <FollowUpDialogs controller={controller} />
    </>
  );
}
