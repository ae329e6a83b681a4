import {useState, type ReactElement} from 'react';
import {FormLock} from '../../components/forms/FormLock';
import {Column} from '../../components/layout/Layout';
import {ImageField} from '../../components/media/ImageField';
import {OnlineSubmitButton} from '../../components/forms/OnlineSubmitButton';
import {Text} from '../../components/text/Text';
import {useImageUpload} from '../../hooks/media/useImageUpload';
import {useCallable} from '../../hooks/useCallable';
import {useLocale} from '../../hooks/useLocale';
import {useCreateId} from '../../hooks/useSystem';
import {useToast} from '../../hooks/useToast';

/** Lets a Rejected provider send a new identity document, which restores PendingVerification. */
export function IdentityResubmission(): ReactElement {
  const {t} = useLocale();
  const createId = useCreateId();
  const toast = useToast();
  const [documentId] = useState(() => createId());
  const upload = useImageUpload('identity');
  const submission = useCallable('submitIdentityDocument', {
    onSuccess() {
      upload.clearUpload();
      toast.showSuccess(t('identityDocument.sent'));
    },
    // The upload has expired, or is the rejected document of an unconfirmed submission.
    onError: ({code}) => code === 'invalidFileKey' && upload.clearUpload(),
  });
  const {fileKey = ''} = upload;
  return (
    <Column gap="md">
      <FormLock isLocked={submission.isPending}>
        <ImageField
          label={t('identityDocument.label')}
          shape="document"
          upload={upload}
          fileKey={fileKey}
        />
      </FormLock>
      <Text variant="label" color="textSecondary">
        {t('identityDocument.accepted')} {t('identityDocument.privacy')}
      </Text>
      <OnlineSubmitButton
        label={t('media.sendForReview')}
        mutation={submission}
        disabled={fileKey === '' || upload.isUnsent}
        onPress={() => submission.mutate({id: documentId, fileKey})}
      />
    </Column>
  );
}
