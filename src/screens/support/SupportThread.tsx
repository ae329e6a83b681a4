import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {Header} from '../../components/layout/Header';
import {IconButton} from '../../components/controls/IconButton';
import {Screen} from '../../components/layout/Screen';
import {Sheet} from '../../components/overlays/Sheet';
import {useSupportMessages} from '../../hooks/support/useSupportMessages';
import {useThreadMessages} from '../../hooks/support/useThreadMessages';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useLocale} from '../../hooks/useLocale';
import {Composer} from './Composer';
import {EmptyThread} from './EmptyThread';
import {HelpTopics} from './HelpTopics';
import {MessageList} from './MessageList';
import {ThreadBanner} from './ThreadBanner';

export function SupportThread({backButton}: {backButton: 'back' | 'none'}): ReactElement {
  const {t} = useLocale();
  const bottomInset = useBottomInset();
  const helpSheet = useDisclosure();
  const pages = useSupportMessages();
  const messages = useThreadMessages(pages.loadedItems);
  const hasMessages = messages.length > 0;

  const helpButton = (
    <IconButton icon="help-circle-outline" label={t('support.help')} onPress={helpSheet.onOpen} />
  );
  return (
    <Screen
      header={
        <Header title={t('support.title')} backButton={backButton} trailing={helpButton}>
          <ThreadBanner
            hasRefreshFailed={hasMessages && pages.query.isError}
            onRetry={() => pages.query.refetch()}
          />
        </Header>
      }>
      {/* The keyboard covers the area that bottomInset reserves. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.content}>
        {hasMessages ? (
          <MessageList messages={messages} pages={pages} />
        ) : (
          <EmptyThread query={pages.query} />
        )}
        <Composer style={{marginBottom: bottomInset}} />
      </KeyboardAvoidingView>
      <Sheet {...helpSheet} isFullHeight title={t('support.help')}>
        <HelpTopics />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({content: {flex: 1}});
