import {useState, type ReactElement} from 'react';
import {useImageUpload} from '../../hooks/media/useImageUpload';
import {useCallable} from '../../hooks/useCallable';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useLocale} from '../../hooks/useLocale';
import {useServices} from '../../hooks/useServices';
import {useToast} from '../../hooks/useToast';
import {Button} from '../Button';
import {ErrorBanner} from '../ErrorBanner';
import {Column} from '../Layout';
import {Text} from '../Text';
import {ImageField} from './ImageField';

/** Lets a Rejected provider send a new identity document, which restores PendingVerification. */
export function IdentityResubmission(): ReactElement {
  const {t} = useLocale();
  const {system} = useServices();
  const toast = useToast();
  const isOnline = useIsOnline();
  const [documentId] = useState(() => system.createId());
  const upload = useImageUpload('identity');
  const submission = useCallable('submitIdentityDocument', {
    onSuccess: () => toast.showSuccess(t('identityDocument.sent')),
  });
  const {fileKey = ''} = upload;
  return (
    <Column gap="md">
      <Text variant="label" color="textSecondary">
        {t('identityDocument.accepted')} {t('identityDocument.privacy')}
      </Text>
      <ImageField
        label={t('identityDocument.label')}
        shape="document"
        upload={upload}
        fileKey={fileKey}
      />
      <ErrorBanner error={submission.error} />
      {fileKey !== '' && (
        <Button
          label={t('media.sendForReview')}
          isLoading={submission.isPending}
          disabled={!isOnline}
          onPress={() => submission.mutate({id: documentId, fileKey})}
        />
      )}
    </Column>
  );
}
