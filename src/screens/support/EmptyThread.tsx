import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/feedback/EmptyState';
import {QueryBoundary} from '../../components/feedback/QueryBoundary';
import {Skeleton, SkeletonBlock} from '../../components/feedback/Skeleton';
import {useUnreadCountReset} from '../../hooks/support/useUnreadCountReset';
import {useLocale} from '../../hooks/useLocale';
import {useUserId} from '../../store/sessionStore';
import {SPACE} from '../../theme';

interface EmptyThreadProps {
  query: UseQueryResult;
  onOpenHelp: () => void;
}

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

/** The thread while it has no message to show: loading, failed, or not started. */
export function EmptyThread({query, onOpenHelp}: EmptyThreadProps): ReactElement {
  const {t} = useLocale();
  const isGuest = useUserId() === null;
  useUnreadCountReset(query.isSuccess);
  const emptyState = (
    <EmptyState
      icon="message-text"
      hue="green"
      title={t('support.emptyTitle')}
      message={t('support.emptyMessage')}
      action={{label: t('support.readHelp'), icon: 'help-circle-outline', onPress: onOpenHelp}}
    />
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
  content: {flexGrow: 1, padding: SPACE.lg},
  ownBubble: {alignItems: 'flex-end'},
});
