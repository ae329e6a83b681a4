import {ACCOUNT_CALLABLE_SCHEMAS} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {FormTextField} from '../../components/forms/FormTextField';
import {Column} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {TextLink} from '../../components/controls/TextLink';
import {useRequestCode, type CodeRequest} from '../../hooks/session/useRequestCode';
import {useLocale} from '../../hooks/useLocale';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {SignInError} from './SignInError';
import {StepCard} from './StepCard';

interface PhoneStepProps {
  initialPhone: string;
  onCodeSent: (request: CodeRequest) => void;
}

export function PhoneStep({initialPhone, onCodeSent}: PhoneStepProps): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  const form = useSchemaForm(ACCOUNT_CALLABLE_SCHEMAS.requestCode, {phone: initialPhone});
  const request = useRequestCode(onCodeSent);
  const submitPhone = form.handleSubmit(({phone}) => request.mutate(phone));
  return (
    <StepCard step="phone" title={t('signIn.phoneTitle')} message={t('signIn.phoneMessage')}>
      <FormTextField
        control={form.control}
        name="phone"
        label={t('signIn.phoneLabel')}
        placeholder={t('signIn.phonePlaceholder')}
        isLeftToRight
        autoFocus
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={submitPhone}
      />
      <SignInError error={request.error} onRetry={submitPhone} />
      <Button label={t('signIn.sendCode')} isLoading={request.isPending} onPress={submitPhone} />
      <Column>
        <Text variant="caption" color="textSecondary" align="center">
          {t('signIn.consent')}
        </Text>
        <TextLink label={t('legal.title')} onPress={() => navigation.navigate('Legal')} />
      </Column>
    </StepCard>
  );
}
