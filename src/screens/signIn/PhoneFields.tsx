import {ACCOUNT_CALLABLE_SCHEMAS} from '@havali/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button';
import {FormTextField} from '../../components/forms/FormTextField';
import {useRequestCode, type CodeRequest} from '../../hooks/session/useRequestCode';
import {useLocale} from '../../hooks/useLocale';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {FONTS, TYPOGRAPHY, useMaxFontScale} from '../../theme';
import {VerificationError} from './VerificationError';

export interface PhoneStepProps {
  initialPhone: string;
  onCodeSent: (request: CodeRequest) => void;
}

interface PhoneFieldsProps extends PhoneStepProps {
  label: string;
  /** The account's number, which the field refuses. */
  currentPhone?: string;
}

export function PhoneFields({
  label,
  initialPhone,
  currentPhone,
  onCodeSent,
}: PhoneFieldsProps): ReactElement {
  const {t} = useLocale();
  const form = useSchemaForm(ACCOUNT_CALLABLE_SCHEMAS.requestCode, {phone: initialPhone});
  const request = useRequestCode(onCodeSent);
  const submitPhone = form.handleSubmit(({phone}) =>
    phone === currentPhone
      ? form.setError('phone', {message: t('changePhone.unchanged')})
      : request.mutate(phone),
  );
  return (
    <>
      <FormTextField
        control={form.control}
        name="phone"
        label={label}
        placeholder={t('signIn.phonePlaceholder')}
        autoFocus
        inputMode="tel"
        autoComplete="tel"
        maxFontSizeMultiplier={useMaxFontScale('title')}
        style={styles.input}
        onSubmitEditing={request.isPending ? undefined : submitPhone}
      />
      <VerificationError error={request.error} onRetry={submitPhone} />
      <Button label={t('signIn.sendCode')} isLoading={request.isPending} onPress={submitPhone} />
    </>
  );
}

const styles = StyleSheet.create({
  input: {fontSize: TYPOGRAPHY.title.fontSize, fontFamily: FONTS.medium, letterSpacing: 1},
});
