import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {LeadCallout} from '../../components/feedback/LeadCallout';
import {QueryBoundary} from '../../components/feedback/QueryBoundary';
import {Skeleton, SkeletonBlock} from '../../components/feedback/Skeleton';
import {useUnreadCountReset} from '../../hooks/support/useUnreadCountReset';
import {useLocale} from '../../hooks/useLocale';
import {useUserId} from '../../store/sessionStore';
import {SPACE} from '../../theme';
import {HelpTopics} from './HelpTopics';

function ThreadSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View style={styles.ownBubble}>
        <SkeletonBlock width="70%" height={72} />
      </View>
      <SkeletonBlock width="80%" height={96} />
      <View style={styles.ownBubble}>
        <SkeletonBlock width="45%" height={56} />
      </View>
    </Skeleton>
  );
}

/** Renders the loading, error or empty state of a thread without messages. */
export function EmptyThread({query}: {query: UseQueryResult}): ReactElement {
  const {t} = useLocale();
  const isGuest = useUserId() === null;
  useUnreadCountReset(query.isSuccess);
  const emptyState = (
    <>
      <LeadCallout
        tone="info"
        icon="headset"
        title={t('support.emptyTitle')}
        message={t('support.emptyMessage')}
      />
      <HelpTopics />
    </>
  );
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {isGuest ? (
        emptyState
      ) : (
        <QueryBoundary query={query} skeleton={<ThreadSkeleton />}>
          {() => emptyState}
        </QueryBoundary>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: SPACE.sm, padding: SPACE.lg},
  ownBubble: {alignItems: 'flex-end'},
});
