import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {Header} from '../../components/layout/Header';
import {IconButton} from '../../components/controls/IconButton';
import {Screen} from '../../components/layout/Screen';
import {useMessageHistory} from '../../hooks/support/useMessageHistory';
import {useThreadMessages} from '../../hooks/support/useThreadMessages';
import {useUnreadCountReset} from '../../hooks/support/useUnreadCountReset';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useLocale} from '../../hooks/useLocale';
import {Composer} from './Composer';
import {EmptyThread} from './EmptyThread';
import {HelpSheet} from './HelpSheet';
import {MessageList} from './MessageList';
import {ThreadBanner} from './ThreadBanner';

export function SupportThread({backButton}: {backButton: 'back' | 'none'}): ReactElement {
  const {t} = useLocale();
  const bottomInset = useBottomInset();
  const helpSheet = useDisclosure();
  const {messages: deliveredMessages, newestPage, olderPage} = useMessageHistory();
  const messages = useThreadMessages(deliveredMessages);
  const hasMessages = messages.length > 0;
  useUnreadCountReset(newestPage.isSuccess);

  const helpButton = (
    <IconButton icon="help-circle-outline" label={t('support.help')} onPress={helpSheet.onOpen} />
  );
  return (
    <Screen
      header={<Header title={t('support.title')} backButton={backButton} trailing={helpButton} />}>
      <ThreadBanner
        hasRefreshFailed={hasMessages && newestPage.isError}
        onRetry={() => newestPage.refetch()}
      />
      {/* The keyboard covers the area that bottomInset reserves. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.content}>
        {hasMessages ? (
          <MessageList messages={messages} olderPage={olderPage} />
        ) : (
          <EmptyThread query={newestPage} onOpenHelp={helpSheet.onOpen} />
        )}
        <Composer style={{marginBottom: bottomInset}} />
      </KeyboardAvoidingView>
      <HelpSheet {...helpSheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({content: {flex: 1}});
