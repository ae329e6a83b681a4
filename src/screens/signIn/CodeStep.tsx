import {SIGN_IN_CODE_LENGTH, formatPhoneNumber, getErrorCode} from '@havali/domain';
import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {TextLink} from '../../components/controls/TextLink';
import {Banner} from '../../components/feedback/Banner';
import {useCodeSignIn} from '../../hooks/session/useCodeSignIn';
import {useRequestCode, type CodeRequest} from '../../hooks/session/useRequestCode';
import {useBackPress} from '../../hooks/useBackPress';
import {useLocale} from '../../hooks/useLocale';
import {CodeInput} from './CodeInput';
import {ResendButton} from './ResendButton';
import {SignInError} from './SignInError';
import {StepCard} from './StepCard';

interface CodeStepProps extends CodeRequest {
  onCodeSent: (request: CodeRequest) => void;
  onEditPhone: () => void;
}

export function CodeStep({
  phone,
  resendAt,
  warning,
  onCodeSent,
  onEditPhone,
}: CodeStepProps): ReactElement {
  const {t, language} = useLocale();
  const [code, setCode] = useState('');
  const signIn = useCodeSignIn(phone);
  const resend = useRequestCode(onCodeSent);

  useBackPress(onEditPhone, useIsFocused());

  function submitCode(completeCode: string): void {
    resend.reset();
    signIn.mutate(completeCode, {
      onError(error) {
        if (getErrorCode(error) === 'wrongCode') {
          setCode('');
        }
      },
    });
  }

  function changeCode(nextCode: string): void {
    // Input is ignored instead of disabled, because disabling it closes the keyboard.
    if (signIn.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      submitCode(nextCode);
    }
  }

  function resendCode(): void {
    signIn.reset();
    resend.mutate(phone);
  }

  return (
    <StepCard
      step="code"
      title={t('signIn.codeTitle')}
      message={t(warning ? 'codeWarnings.recipient' : 'signIn.codeMessage', {
        phone: formatPhoneNumber(phone, language),
      })}
      link={
        <TextLink
          variant="body"
          label={t('common.edit')}
          aria-label={t('signIn.editPhone')}
          onPress={onEditPhone}
        />
      }>
      {warning && (
        <Banner tone="warning" icon="clock-outline" message={t(`codeWarnings.${warning}`)} />
      )}
      <CodeInput code={code} isInvalid={signIn.isError && code === ''} onChange={changeCode} />
      <SignInError error={signIn.error} onRetry={() => submitCode(code)} />
      <SignInError error={resend.error} onRetry={resendCode} />
      <Button
        label={t('common.signIn')}
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={signIn.isPending}
        onPress={() => submitCode(code)}
      />
      <ResendButton resendAt={resendAt} isLoading={resend.isPending} onPress={resendCode} />
    </StepCard>
  );
}
