import type {ReactElement} from 'react';
import {ConsequenceList} from '../../components/account/ConsequenceList';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {LeadBlock} from '../../components/layout/LeadBlock';
import {Header} from '../../components/layout/Header';
import {OnlineSubmitButton} from '../../components/forms/OnlineSubmitButton';
import {ScrollScreen} from '../../components/layout/Screen';
import {Banner} from '../../components/feedback/Banner';
import {useDeleteAccount} from '../../hooks/session/useDeleteAccount';
import {useHasUnremovableEvents} from '../../hooks/session/useHasUnremovableEvents';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useLocale} from '../../hooks/useLocale';
import {useOwnProviderId} from '../../store/sessionStore';

const CUSTOMER_DATA = [
  {name: 'account', icon: 'account-outline'},
  {name: 'followUps', icon: 'calendar-remove-outline'},
  {name: 'messages', icon: 'message-text-outline'},
] as const;

const PROVIDER_DATA = [
  {name: 'providerPage', icon: 'toolbox-outline'},
  {name: 'agendaEntries', icon: 'notebook-outline'},
  {name: 'documents', icon: 'card-account-details-outline'},
] as const;

const RETAINED_DATA = [
  {name: 'reviews', icon: 'star-outline'},
  {name: 'records', icon: 'phone-outline'},
  {name: 'phoneHash', icon: 'shield-key-outline'},
] as const;

const RETAINED_PROVIDER_DATA = [{name: 'providerHistory', icon: 'history'}] as const;

export function DeleteAccountScreen(): ReactElement {
  const {t} = useLocale();
  const dialog = useDisclosure();
  const deletion = useDeleteAccount();
  const isProvider = useOwnProviderId() !== null;
  const erasedData = [...CUSTOMER_DATA, ...(isProvider ? PROVIDER_DATA : [])];
  const calendarData = {
    name: useHasUnremovableEvents() ? 'calendarWithoutAccess' : 'calendar',
    icon: 'calendar-outline',
  } as const;
  const retainedData = [
    ...RETAINED_DATA,
    calendarData,
    ...(isProvider ? RETAINED_PROVIDER_DATA : []),
  ];
  return (
    <ScrollScreen
      header={<Header title={t('deleteAccount.title')} />}
      footer={
        <OnlineSubmitButton
          variant="danger"
          icon="trash-can-outline"
          label={t('deleteAccount.action')}
          mutation={deletion}
          offlineMessage={t('deleteAccount.offline')}
          onPress={dialog.onOpen}
        />
      }>
      <LeadBlock tone="danger">
        <ConsequenceList
          isOnLeadBlock
          title={t('deleteAccount.erasedTitle')}
          items={erasedData.map(({name, icon}) => ({
            icon,
            text: t(`deleteAccount.erased.${name}`),
          }))}
        />
      </LeadBlock>
      <ConsequenceList
        title={t('deleteAccount.retainedTitle')}
        items={retainedData.map(({name, icon}) => ({
          icon,
          text: t(`deleteAccount.retained.${name}`),
        }))}
      />
      <Banner
        tone="neutral"
        icon="information-outline"
        message={t('deleteAccount.newAccountHint')}
      />
      <ConfirmDialog
        {...dialog}
        title={t('deleteAccount.confirmTitle')}
        message={t('deleteAccount.confirmMessage')}
        confirmLabel={t('deleteAccount.confirm')}
        onConfirm={() => {
          dialog.onClose();
          deletion.mutate({});
        }}
      />
    </ScrollScreen>
  );
}
