import type {User} from '@havali/domain';
import type {ReactElement} from 'react';
import {NameFields} from '../../components/account/NameFields';
import {useNameForm} from '../../hooks/session/useNameForm';
import {useLocale} from '../../hooks/useLocale';
import {StepCard} from './StepCard';

export function NameStep({user}: {user: User}): ReactElement {
  const {t} = useLocale();
  const form = useNameForm(user);
  return (
    <StepCard step="name" title={t('signIn.nameTitle')} message={t('signIn.nameMessage')}>
      <NameFields form={form} submitLabel={t('common.continue')} />
    </StepCard>
  );
}
