import {DISPLAY_NAME_LENGTH} from '@havali/domain';
import type {ReactElement} from 'react';
import type {NameForm} from '../../hooks/session/useNameForm';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useLocale} from '../../hooks/useLocale';
import {Banner} from '../Banner';
import {Button} from '../Button';
import {ErrorBanner} from '../ErrorBanner';
import {FormTextField} from '../FormTextField';

interface NameFieldsProps {
  form: NameForm;
  submitLabel: string;
}

export function NameFields({form, submitLabel}: NameFieldsProps): ReactElement {
  const {t} = useLocale();
  const isOnline = useIsOnline();
  const {control, mutation, submitName} = form;
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('nameForm.label')}
        lengthLimit={DISPLAY_NAME_LENGTH.max}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={isOnline ? submitName : undefined}
      />
      <ErrorBanner error={mutation.error} />
      {!isOnline && <Banner tone="warning" icon="wifi-off" message={t('nameForm.offline')} />}
      <Button
        label={submitLabel}
        disabled={!isOnline}
        isLoading={mutation.isPending}
        onPress={submitName}
      />
    </>
  );
}
