import {DISPLAY_NAME_LENGTH} from '@havali/domain';
import type {ReactElement} from 'react';
import type {NameForm} from '../../hooks/session/useNameForm';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useLocale} from '../../hooks/useLocale';
import {FormLock} from '../forms/FormLock';
import {FormTextField} from '../forms/FormTextField';
import {OnlineSubmitButton} from '../forms/OnlineSubmitButton';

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
      <FormLock isLocked={mutation.isPending}>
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
      </FormLock>
      <OnlineSubmitButton
        label={submitLabel}
        mutation={mutation}
        offlineMessage={t('nameForm.offline')}
        onPress={submitName}
      />
    </>
  );
}
