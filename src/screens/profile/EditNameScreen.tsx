import type {User} from '@havali/domain';
import type {ReactElement} from 'react';
import {ConsequenceList} from '../../components/account/ConsequenceList';
import {NameFields} from '../../components/account/NameFields';
import {DiscardChangesDialog} from '../../components/forms/DiscardChangesDialog';
import {Card} from '../../components/layout/Card';
import {Header} from '../../components/layout/Header';
import {ScrollScreen} from '../../components/layout/Screen';
import {useNameForm} from '../../hooks/session/useNameForm';
import {useCloseOnSuccess} from '../../hooks/useCloseOnSuccess';
import {useLocale} from '../../hooks/useLocale';
import {useToast} from '../../hooks/useToast';
import {useUser} from '../../store/sessionStore';

const CUSTOMER_USES = [
  {name: 'followUps', icon: 'calendar-check-outline'},
  {name: 'reviews', icon: 'star-outline'},
] as const;

const PROVIDER_USES = [...CUSTOMER_USES, {name: 'providerPage', icon: 'toolbox-outline'}] as const;

function EditNameForm({user}: {user: User}): ReactElement {
  const {t} = useLocale();
  const toast = useToast();
  const form = useNameForm(user, () => toast.showSuccess(t('nameForm.saved')));
  useCloseOnSuccess(form.mutation);
  const uses = user.providerId === null ? CUSTOMER_USES : PROVIDER_USES;

  return (
    <>
      <Card>
        <NameFields form={form} submitLabel={t('common.save')} />
      </Card>
      <ConsequenceList
        title={t('nameForm.usesTitle')}
        items={uses.map(({name, icon}) => ({icon, text: t(`nameForm.uses.${name}`)}))}
      />
      <DiscardChangesDialog hasChanges={form.hasChanges} />
    </>
  );
}

export function EditNameScreen(): ReactElement {
  const {t} = useLocale();
  const user = useUser();
  return (
    <ScrollScreen header={<Header title={t('profile.editName')} />}>
      {user && <EditNameForm user={user} />}
    </ScrollScreen>
  );
}
