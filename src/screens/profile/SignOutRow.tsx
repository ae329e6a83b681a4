import type {ReactElement} from 'react';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {ListRow} from '../../components/layout/ListRow';
import {useSignOut} from '../../hooks/session/useSignOut';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useLocale} from '../../hooks/useLocale';
import {useOutboxItems} from '../../hooks/useOutbox';

export function SignOutRow(): ReactElement {
  const {t} = useLocale();
  const dialog = useDisclosure();
  const signOut = useSignOut();
  const unsentMessageCount = useOutboxItems('supportMessage').length;
  const unsentCallCount = useOutboxItems('contactEvent').length;
  const unsentPhotoCount = useOutboxItems('portfolioItem').length;
  const unsentChanges = [...useOutboxItems('savedProvider'), ...useOutboxItems('preference')];
  const paragraphs = [
    unsentMessageCount > 0 && t('signOut.unsentMessages', {count: unsentMessageCount}),
    unsentCallCount > 0 && t('signOut.unsentCalls', {count: unsentCallCount}),
    unsentPhotoCount > 0 && t('signOut.unsentPhotos', {count: unsentPhotoCount}),
    unsentChanges.length > 0 && t('signOut.unsentChanges'),
    t('signOut.message'),
  ];
  return (
    <>
      <ListRow icon="logout" title={t('signOut.action')} trailing={null} onPress={dialog.onOpen} />
      <ConfirmDialog
        {...dialog}
        title={t('signOut.title')}
        message={paragraphs.filter(Boolean).join('\n\n')}
        confirmLabel={t('signOut.confirm')}
        isLoading={signOut.isPending}
        error={signOut.error}
        onConfirm={() => signOut.mutate()}
      />
    </>
  );
}
