import type {User} from '@havali/domain';
import type {ReactElement} from 'react';
import {NameFields} from '../../components/account/NameFields';
import {Card} from '../../components/layout/Card';
import {DiscardChangesDialog} from '../../components/forms/DiscardChangesDialog';
import {Header} from '../../components/layout/Header';
import {ScrollScreen} from '../../components/layout/Screen';
import {Text} from '../../components/text/Text';
import {useNameForm} from '../../hooks/session/useNameForm';
import {useCloseOnSuccess} from '../../hooks/useCloseOnSuccess';
import {useLocale} from '../../hooks/useLocale';
import {useToast} from '../../hooks/useToast';
import {useUser} from '../../store/sessionStore';

function EditNameCard({user}: {user: User}): ReactElement {
  const {t} = useLocale();
  const toast = useToast();
  const form = useNameForm(user, () => toast.showSuccess(t('nameForm.saved')));
  useCloseOnSuccess(form.mutation);

  return (
    <Card>
      <Text color="textSecondary">{t('nameForm.visibility')}</Text>
      {user.providerId !== null && <Text color="textSecondary">{t('nameForm.providerHint')}</Text>}
      <NameFields form={form} submitLabel={t('common.save')} />
      <DiscardChangesDialog hasChanges={form.hasChanges} />
    </Card>
  );
}

export function EditNameScreen(): ReactElement {
  const {t} = useLocale();
  const user = useUser();
  return (
    <ScrollScreen header={<Header title={t('profile.editName')} />}>
      {user && <EditNameCard user={user} />}
    </ScrollScreen>
  );
}
