import {getTehranDayKey} from '@havali/domain';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardEvents} from 'react-native-keyboard-controller';
import {ErrorBanner} from '../../components/feedback/ErrorBanner';
import {Spinner} from '../../components/feedback/Spinner';
import {Text} from '../../components/text/Text';
import type {OlderPageState} from '../../hooks/support/useMessageHistory';
import type {ThreadMessage} from '../../hooks/support/useThreadMessages';
import {useLocale} from '../../hooks/useLocale';
import {describeDay} from '../../i18n/describeTime';
import {useNow} from '../../store/clockStore';
import {useSupportStore} from '../../store/supportStore';
import {SPACE} from '../../theme';
import {MessageBubble} from './MessageBubble';

interface MessageRowProps {
  message: ThreadMessage;
  previousMessage: ThreadMessage | undefined;
}

interface MessageListProps {
  /** Oldest first. */
  messages: ThreadMessage[];
  olderPage: OlderPageState;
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

function OlderPageStatus({isLoading, error, loadPage}: OlderPageState): ReactElement {
  return (
    <View style={[styles.row, styles.status]}>
      {isLoading && <Spinner />}
      <ErrorBanner error={error} onRetry={loadPage} />
    </View>
  );
}

export function MessageList({messages, olderPage}: MessageListProps): ReactElement {
  const listRef = useRef<FlashListRef<ThreadMessage>>(null);
  const lastQueuedId = useSupportStore(state => state.outbox.at(-1)?.id);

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
      ListHeaderComponent={<OlderPageStatus {...olderPage} />}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onStartReached={olderPage.loadPage}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  row: {gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs},
  status: {minHeight: SPACE.xxl},
});
