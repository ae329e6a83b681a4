import {getTehranDayKey, type SupportMessage} from '@havali/domain';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardEvents} from 'react-native-keyboard-controller';
import {ErrorBanner} from '../../components/feedback/ErrorBanner';
import {Spinner} from '../../components/feedback/Spinner';
import {Text} from '../../components/text/Text';
import type {ThreadMessage} from '../../hooks/support/useThreadMessages';
import {useLocale} from '../../hooks/useLocale';
import type {Pages} from '../../hooks/usePagination';
import {describeDay} from '../../i18n/describeTime';
import {useNow} from '../../store/clockStore';
import {SPACE} from '../../theme';
import {MessageBubble} from './MessageBubble';

interface MessageRowProps {
  message: ThreadMessage;
  previousMessage: ThreadMessage | undefined;
}

interface MessageListProps {
  /** Oldest first. */
  messages: ThreadMessage[];
  pages: Pages<SupportMessage>;
}

const SCROLL_ANCHORING = {startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2};

function MessageRow({message, previousMessage}: MessageRowProps): ReactElement {
  const {t, language} = useLocale();
  const now = useNow();
  const isFirstOfDay =
    !previousMessage || getTehranDayKey(previousMessage.sentAt) !== getTehranDayKey(message.sentAt);
  return (
    <View style={styles.row}>
      {isFirstOfDay && (
        <Text role="heading" variant="caption" color="textSecondary" align="center">
          {describeDay(t, language, message.sentAt, now)}
        </Text>
      )}
      <MessageBubble message={message} />
    </View>
  );
}

function OlderPageStatus({query, hasNextPage}: Pages<SupportMessage>): ReactElement {
  return (
    <View style={[styles.row, styles.status]}>
      {hasNextPage && query.isLoading && <Spinner />}
      {hasNextPage && query.isLoadingError && (
        <ErrorBanner error={query.error} onRetry={() => query.refetch()} />
      )}
    </View>
  );
}

export function MessageList({messages, pages}: MessageListProps): ReactElement {
  const listRef = useRef<FlashListRef<ThreadMessage>>(null);
  const lastQueuedId = messages.at(-1)?.outboxItem?.id;

  // Unlike a reply, the user's own message scrolls the list from any position.
  useEffect(() => {
    if (lastQueuedId) {
      listRef.current?.scrollToEnd();
    }
  }, [lastQueuedId]);

  // FlashList drops its own autoscroll when the keyboard shrinks the list in one frame.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      listRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <FlashList
      ref={listRef}
      data={messages}
      keyExtractor={({id}) => id}
      renderItem={({item, index}) => (
        <MessageRow message={item} previousMessage={messages[index - 1]} />
      )}
      ListHeaderComponent={<OlderPageStatus {...pages} />}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onStartReached={pages.loadNextPage}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  row: {gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs},
  status: {minHeight: SPACE.xxl},
});
