import {
  requiresChangeApproval,
  type ProfileChange,
  type ProfileStep,
  type ProviderProfile,
} from '@havali/domain';
import {usePreventRemove} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {Banner} from '../../components/feedback/Banner';
import {Button} from '../../components/controls/Button';
import {DiscardChangesDialog} from '../../components/forms/DiscardChangesDialog';
import {Header} from '../../components/layout/Header';
import {UploadStatus} from '../../components/media/UploadStatus';
import {OnlineSubmitButton} from '../../components/forms/OnlineSubmitButton';
import {ScrollScreen} from '../../components/layout/Screen';
import {useProfileEditor, type ProfileEditor} from '../../hooks/provider/useProfileEditor';
import {useCloseOnSuccess} from '../../hooks/useCloseOnSuccess';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useLocale} from '../../hooks/useLocale';
import {ProfileStepFields} from './fields/ProfileStepFields';
import {ProfileChangeCard} from './ProfileChangeCard';
import {ProfileSummary} from './ProfileSummary';
import {StepErrorHint} from './StepErrorHint';
import {StepHeading} from './StepHeading';

interface ProfileEditorFormProps {
  provider: ProviderProfile;
  change: ProfileChange | null;
}

function EditorStep({editor, step}: {editor: ProfileEditor; step: ProfileStep}): ReactElement {
  const {t} = useLocale();
  // Any back action opens the overview instead of closing the screen, so the form keeps its values.
  usePreventRemove(true, () => editor.openStep(undefined));
  return (
    <ScrollScreen
      header={
        <Header title={t('editProvider.title')} subtitle={t(`providerForm.steps.${step}.label`)} />
      }
      footer={
        <>
          <StepErrorHint step={step} />
          <Button
            label={t('common.continue')}
            disabled={step === 'photo' && editor.photoUpload.isUnsent}
            onPress={editor.submitStep}
          />
        </>
      }>
      <StepHeading step={step} />
      <ProfileStepFields step={step} photoUpload={editor.photoUpload} />
    </ScrollScreen>
  );
}

function EditorOverview({
  editor,
  provider,
  change,
}: ProfileEditorFormProps & {editor: ProfileEditor}): ReactElement {
  const {t} = useLocale();
  const isOnline = useIsOnline();
  const {hasChanges, photoUpload, update, isWithdrawing} = editor;
  // The listener can deliver the saved values without a response, and the error offers a retry.
  const isUnconfirmed = update.error?.code === 'outcomeUnknown';
  useCloseOnSuccess(update);

  return (
    <ScrollScreen
      header={<Header title={t('editProvider.title')} />}
      footer={
        <>
          {photoUpload.unsentItem && <UploadStatus item={photoUpload.unsentItem} />}
          <OnlineSubmitButton
            label={t('editProvider.save')}
            mutation={update}
            offlineMessage={t('editProvider.offline')}
            disabled={!(hasChanges || isUnconfirmed) || photoUpload.isUnsent}
            onPress={editor.submitStep}
          />
        </>
      }>
      {change && (
        <ProfileChangeCard change={change}>
          {!hasChanges && (
            <Button
              isCompact
              variant="outline"
              label={t(change.status === 'Pending' ? 'editProvider.withdraw' : 'common.understood')}
              isLoading={isWithdrawing}
              disabled={!isOnline}
              onPress={() => editor.withdrawChange(change)}
            />
          )}
        </ProfileChangeCard>
      )}
      {editor.isWithdrawalTooLate && (
        <Banner tone="warning" icon="alert-outline" message={t('editProvider.withdrawalTooLate')} />
      )}
      <ProfileSummary disabled={update.isPending || isWithdrawing} onPressStep={editor.openStep} />
      {!change && requiresChangeApproval(provider.status) && (
        <Banner tone="info" icon="shield-check-outline" message={t('editProvider.approvalRule')} />
      )}
      <DiscardChangesDialog hasChanges={hasChanges} onDiscard={photoUpload.clearUpload} />
    </ScrollScreen>
  );
}

export function ProfileEditorForm(props: ProfileEditorFormProps): ReactElement {
  const editor = useProfileEditor(props.provider, props.change);
  const {form, step} = editor;
  return (
    <FormProvider {...form}>
      {step ? (
        <EditorStep key={step} editor={editor} step={step} />
      ) : (
        <EditorOverview {...props} editor={editor} />
      )}
    </FormProvider>
  );
}
