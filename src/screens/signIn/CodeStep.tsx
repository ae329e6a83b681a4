import {
  SIGN_IN_CODE_LENGTH,
  formatPhoneNumber,
  getErrorCode,
  type CodeAttempt,
} from '@havali/domain';
import {useIsFocused} from '@react-navigation/native';
import type {UseMutationResult} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {TextLink} from '../../components/controls/TextLink';
import {Banner} from '../../components/feedback/Banner';
import {useRequestCode, type CodeRequest} from '../../hooks/session/useRequestCode';
import {useBackPress} from '../../hooks/useBackPress';
import {useLocale} from '../../hooks/useLocale';
import {useCreateId} from '../../hooks/useSystem';
import {CodeInput} from './CodeInput';
import {ResendButton} from './ResendButton';
import {VerificationError} from './VerificationError';
import {StepCard} from './StepCard';

export interface CodeSubmissionProps {
  submission: UseMutationResult<void, Error, CodeAttempt>;
  submitLabel: string;
}

interface CodeStepProps extends CodeRequest, CodeSubmissionProps {
  onCodeSent: (request: CodeRequest) => void;
  onEditPhone: () => void;
}

export function CodeStep({
  phone,
  resendAt,
  warning,
  submission,
  submitLabel,
  onCodeSent,
  onEditPhone,
}: CodeStepProps): ReactElement {
  const {t, language} = useLocale();
  const [code, setCode] = useState('');
  const createId = useCreateId();
  // A request that repeats `attemptId`, as after a lost response, has the outcome of the first.
  const [attemptId, setAttemptId] = useState(() => createId());
  const resend = useRequestCode(onCodeSent);

  useBackPress(onEditPhone, useIsFocused());

  function submitCode(completeCode: string): void {
    resend.reset();
    submission.mutate(
      {phone, code: completeCode, attemptId},
      {
        onError(error) {
          if (getErrorCode(error) === 'wrongCode') {
            setCode('');
            setAttemptId(createId());
          }
        },
      },
    );
  }

  function changeCode(nextCode: string): void {
    // Input is ignored instead of disabled, because disabling it closes the keyboard.
    if (submission.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      submitCode(nextCode);
    }
  }

  function resendCode(): void {
    submission.reset();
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
      <CodeInput code={code} isInvalid={submission.isError && code === ''} onChange={changeCode} />
      <VerificationError error={submission.error} onRetry={() => submitCode(code)} />
      <VerificationError error={resend.error} onRetry={resendCode} />
      {warning && (
        <Banner tone="warning" icon="clock-outline" message={t(`codeWarnings.${warning}`)} />
      )}
      <Button
        label={submitLabel}
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={submission.isPending}
        onPress={() => submitCode(code)}
      />
      <ResendButton resendAt={resendAt} isLoading={resend.isPending} onPress={resendCode} />
    </StepCard>
  );
}
