import {getTehranDayKey, type SupportMessage} from '@havali/domain';
import {useIsFocused} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useEffectEvent, useRef, useState, type ReactElement} from 'react';
import {StyleSheet, View, type NativeScrollEvent} from 'react-native';
import {KeyboardEvents} from 'react-native-keyboard-controller';
import {Button} from '../../components/controls/Button';
import {ErrorBanner} from '../../components/feedback/ErrorBanner';
import {Spinner} from '../../components/feedback/Spinner';
import {Column} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import type {ThreadMessage} from '../../hooks/support/useThreadMessages';
import {useUnreadCountReset} from '../../hooks/support/useUnreadCountReset';
import {useLocale} from '../../hooks/useLocale';
import type {Pages} from '../../hooks/usePagination';
import {isPhoneInOtherZone} from '../../i18n/describeSchedule';
import {describeDay} from '../../i18n/describeTime';
import {joinTexts} from '../../i18n/joinTexts';
import {useNow} from '../../store/clockStore';
import {useUser} from '../../store/sessionStore';
import {
  FontScaleLimitContext,
  MAX_PINNED_FONT_SCALE,
  RADIUS,
  SIZE,
  SPACE,
  THEMES,
} from '../../theme';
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

const SCROLL_ANCHORING = {startRenderingFromBottom: true};

function getDistanceFromEnd({
  contentOffset,
  contentSize,
  layoutMeasurement,
}: NativeScrollEvent): number {
  return contentSize.height - layoutMeasurement.height - contentOffset.y;
}

function MessageRow({message, previousMessage}: MessageRowProps): ReactElement {
  const {t, language} = useLocale();
  const now = useNow();
  const isFirstOfDay =
    !previousMessage || getTehranDayKey(previousMessage.sentAt) !== getTehranDayKey(message.sentAt);
  return (
    <View style={styles.row}>
      {isFirstOfDay && (
        <Text role="heading" variant="caption" color="textSecondary" align="center">
          {joinTexts(t, [
            describeDay(t, language, message.sentAt, now),
            isPhoneInOtherZone(message.sentAt) && t('followUps.tehranTime'),
          ])}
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
  const {t} = useLocale();
  const listRef = useRef<FlashListRef<ThreadMessage>>(null);
  const lastQueuedId = messages.at(-1)?.outboxItem?.id;
  const lastMessageId = messages.at(-1)?.id;
  const isFocused = useIsFocused();
  const hasUnreadReply = Boolean(useUser()?.unreadSupportCount);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  useUnreadCountReset(pages.query.isSuccess && !isScrolledUp);

  // FlashList's own autoscroll misjudges the position while another screen covers the list.
  function followLastMessage(): void {
    if (isFocused && !isScrolledUp) {
      // FlashList's scrollToEnd can finish 200 ms later, and would undo a scroll by the user.
      listRef.current?.getNativeScrollRef()?.scrollToEnd({animated: false});
    }
  }
  const handleThreadChange = useEffectEvent(followLastMessage);
  useEffect(() => handleThreadChange(), [isFocused, lastMessageId]);

  // Unlike a reply, the user's own message scrolls the list from any position.
  useEffect(() => {
    if (lastQueuedId) {
      listRef.current?.scrollToEnd();
    }
  }, [lastQueuedId]);

  // The keyboard shrinks the list without changing its content size.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      listRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <Column fill>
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
        contentContainerStyle={styles.content}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={followLastMessage}
        onScroll={({nativeEvent}) =>
          setIsScrolledUp(getDistanceFromEnd(nativeEvent) > SIZE.touchTarget)
        }
      />
      {isScrolledUp && hasUnreadReply && (
        <FontScaleLimitContext value={MAX_PINNED_FONT_SCALE}>
          <Button
            isCompact
            icon="arrow-down"
            label={t('support.newReply')}
            style={styles.newReplyButton}
            onPress={() => listRef.current?.scrollToEnd()}
          />
        </FontScaleLimitContext>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs},
  newReplyButton: {
    position: 'absolute',
    bottom: SPACE.sm,
    alignSelf: 'center',
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.full,
    boxShadow: THEMES.light.floatingShadow,
  },
  status: {minHeight: SPACE.xxl},
  content: {paddingBottom: SPACE.xs},
});
