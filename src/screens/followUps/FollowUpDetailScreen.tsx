import {findAwaitedActions} from '@havali/domain';
import type {ReactElement} from 'react';
import {FollowUpDialogs} from '../../components/followUps/FollowUpDialogs';
import {ResponseButtons} from '../../components/followUps/ResponseButtons';
import {Header} from '../../components/layout/Header';
import {QueryBoundary} from '../../components/feedback/QueryBoundary';
import {ScrollScreen} from '../../components/layout/Screen';
import {CardListSkeleton} from '../../components/feedback/Skeleton';
import {useFollowUpController} from '../../hooks/followUps/useFollowUpController';
import {useFollowUp} from '../../hooks/followUps/useFollowUps';
import {useLocale} from '../../hooks/useLocale';
import type {RootScreenProps} from '../../navigation/routes';
import {useNow} from '../../store/clockStore';
import {getOwnRole, useUserId} from '../../store/sessionStore';
import {DeletedFollowUp} from '../system/DeletedFollowUp';
import {FollowUpDetails} from './FollowUpDetails';
import {GuestState} from './GuestState';

export function FollowUpDetailScreen({route}: RootScreenProps<'FollowUpDetail'>): ReactElement {
  const {t} = useLocale();
  const now = useNow();
  const isGuest = useUserId() === null;
  const query = useFollowUp(route.params.followUpId, route.params.listedFollowUp);
  const controller = useFollowUpController();
  return (
    <ScrollScreen
      header={<Header title={t('followUpDetail.title')} />}
      footer={
        query.data &&
        findAwaitedActions(query.data, getOwnRole(query.data), now) && (
          <ResponseButtons followUp={query.data} controller={controller} />
        )
      }>
      {isGuest ? (
        <GuestState />
      ) : (
        <QueryBoundary query={query} skeleton={<CardListSkeleton count={3} />}>
          {followUp =>
            followUp ? (
              <FollowUpDetails followUp={followUp} controller={controller} />
            ) : (
              <DeletedFollowUp followUpId={route.params.followUpId} />
            )
          }
        </QueryBoundary>
      )}
      <FollowUpDialogs controller={controller} />
    </ScrollScreen>
  );
}
