import type {ReactElement} from 'react';
import {EmptyState} from '../../components/feedback/EmptyState';
import {QueryBoundary} from '../../components/feedback/QueryBoundary';
import {CardListSkeleton} from '../../components/feedback/Skeleton';
import {MissingFollowUp} from '../../components/followUps/MissingFollowUp';
import {useLastFollowUpNotification} from '../../hooks/notifications/useLastFollowUpNotification';
import {useLocale} from '../../hooks/useLocale';
import {describeFullTime} from '../../i18n/describeSchedule';
import {useOpenHome} from '../../navigation/useOpenHome';

/**
 * Explains a follow-up that the user cannot read. Only account deletion removes one, so a
 * notification about it shows that the user was a party and that the other party is deleted.
 */
export function DeletedFollowUp({followUpId}: {followUpId: string}): ReactElement {
  const {t, language} = useLocale();
  const openHome = useOpenHome();
  const query = useLastFollowUpNotification(followUpId);
  return (
    <QueryBoundary query={query} skeleton={<CardListSkeleton count={3} />}>
      {notification => {
        if (!notification) {
          return <MissingFollowUp />;
        }
        const {title, scheduledAt, state} = notification.followUp;
        return (
          <EmptyState
            icon="account-off-outline"
            hue="brown"
            title={t(`deletedFollowUp.titles.${notification.recipientRole}`)}
            message={t(
              state === 'Cancelled' ? 'deletedFollowUp.cancelled' : 'deletedFollowUp.removed',
              {title, time: describeFullTime(t, language, scheduledAt)},
            )}
            action={{label: t('system.goHome'), onPress: openHome}}
          />
        );
      }}
    </QueryBoundary>
  );
}
