import type {ReactElement} from 'react';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {ListRow} from '../../components/layout/ListRow';
import {useHasUnremovableEvents} from '../../hooks/session/useHasUnremovableEvents';
import {useSignOut} from '../../hooks/session/useSignOut';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useLocale} from '../../hooks/useLocale';
import {useOutboxItems} from '../../hooks/useOutbox';

/** Returns one line for each kind of unsent write that signing out discards, or an empty string. */
function useUnsentWriteWarning(): string {
  const {t} = useLocale();
  const messageCount = useOutboxItems('supportMessage').length;
  const callCount = useOutboxItems('contactEvent').length + useOutboxItems('contactClaim').length;
  const photoCount = useOutboxItems('portfolioItem').length;
  const changes = [
    ...useOutboxItems('savedProvider'),
    // The app queues this preference by itself when the user reads a reply.
    ...useOutboxItems('preference').filter(({id}) => id !== 'unreadSupportCount'),
  ];
  const lines = [
    messageCount > 0 && t('signOut.unsentMessages', {count: messageCount}),
    callCount > 0 && t('signOut.unsentCalls', {count: callCount}),
    photoCount > 0 && t('signOut.unsentPhotos', {count: photoCount}),
    changes.length > 0 && t('signOut.unsentChanges'),
  ];
  return lines.filter(Boolean).join('\n');
}

export function SignOutRow(): ReactElement {
  const {t} = useLocale();
  const dialog = useDisclosure();
  const signOut = useSignOut();
  const warning = useUnsentWriteWarning();
  const hasUnremovableEvents = useHasUnremovableEvents();
  return (
    <>
      <ListRow icon="logout" title={t('signOut.action')} trailing={null} onPress={dialog.onOpen} />
      <ConfirmDialog
        {...dialog}
        title={t('signOut.title')}
        warning={warning}
        message={t(
          hasUnremovableEvents ? 'signOut.messageWithoutCalendarAccess' : 'signOut.message',
        )}
        confirmLabel={t('signOut.confirm')}
        isLoading={signOut.isPending}
        error={signOut.error}
        onConfirm={() => signOut.mutate()}
      />
    </>
  );
}
