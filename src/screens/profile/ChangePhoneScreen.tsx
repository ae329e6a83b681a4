import {formatPhoneNumber, type User} from '@havali/domain';
import {useState, type ReactElement} from 'react';
import {ConsequenceList} from '../../components/account/ConsequenceList';
import {Header} from '../../components/layout/Header';
import {ScrollScreen} from '../../components/layout/Screen';
import {usePhoneChange} from '../../hooks/session/usePhoneChange';
import {useLocale} from '../../hooks/useLocale';
import {useUser} from '../../store/sessionStore';
import {PhoneFields, type PhoneStepProps} from '../signIn/PhoneFields';
import {StepCard} from '../signIn/StepCard';
import {VerificationSteps} from '../signIn/VerificationSteps';
import {PhoneChangeResult} from './PhoneChangeResult';

function NewPhoneStep(props: PhoneStepProps & {currentPhone: string}): ReactElement {
  const {t, language} = useLocale();
  return (
    <>
      <StepCard
        step="phone"
        title={t('changePhone.phoneTitle')}
        message={t('changePhone.phoneMessage', {
          phone: formatPhoneNumber(props.currentPhone, language),
        })}>
        <PhoneFields {...props} label={t('changePhone.phoneLabel')} />
      </StepCard>
      <ConsequenceList
        title={t('changePhone.consequencesTitle')}
        items={[
          {icon: 'account-check-outline', text: t('changePhone.consequences.account')},
          {icon: 'cellphone-off', text: t('changePhone.consequences.sessions')},
          {icon: 'calendar-check-outline', text: t('changePhone.consequences.followUps')},
        ]}
      />
    </>
  );
}

function PhoneChangeSteps({user}: {user: User}): ReactElement {
  const {t} = useLocale();
  const [previousPhone] = useState(user.phone);
  const change = usePhoneChange(user.id);
  // The user document's listener reports the change even if the response is lost.
  if (user.phone !== previousPhone) {
    return <PhoneChangeResult phone={user.phone} previousPhone={previousPhone} />;
  }
  return (
    <VerificationSteps
      submission={change}
      submitLabel={t('changePhone.title')}
      renderPhoneStep={props => <NewPhoneStep {...props} currentPhone={user.phone} />}
    />
  );
}

export function ChangePhoneScreen(): ReactElement {
  const {t} = useLocale();
  const user = useUser();
  return (
    <ScrollScreen header={<Header title={t('changePhone.title')} />}>
      {user && <PhoneChangeSteps user={user} />}
    </ScrollScreen>
  );
}
