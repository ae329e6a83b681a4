import {
  formatPhoneNumber,
  getDayOffset,
  normalizePhoneNumber,
  type AgendaEntry,
} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {IconButton} from '../../components/controls/IconButton';
import {CalloutCard} from '../../components/feedback/CalloutCard';
import {CallFooterButton} from '../../components/followUps/CallPartyButton';
import {DirectionsButton} from '../../components/followUps/DirectionsButton';
import {FactList} from '../../components/followUps/FactList';
import {MissingFollowUp} from '../../components/followUps/MissingFollowUp';
import {VisitFallback} from '../../components/followUps/VisitFallback';
import {VisitScreen} from '../../components/followUps/VisitScreen';
import {VisitTime} from '../../components/followUps/VisitTime';
import {Column} from '../../components/layout/Layout';
import {NotificationPermissionBanner} from '../../components/notifications/NotificationPermissionBanner';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {Text} from '../../components/text/Text';
import {useAgendaEntry} from '../../hooks/followUps/useAgenda';
import {useExternalApps} from '../../hooks/followUps/useExternalApps';
import {useIsUserMuted} from '../../hooks/followUps/useMutedParties';
import {useEntryCustomer} from '../../hooks/followUps/useOtherParty';
import {useOwnProvider} from '../../hooks/provider/useOwnProvider';
import {useCallable} from '../../hooks/useCallable';
import {useCloseOnSuccess} from '../../hooks/useCloseOnSuccess';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useLocale} from '../../hooks/useLocale';
import {describeDayAndTime} from '../../i18n/describeSchedule';
import type {RootScreenProps} from '../../navigation/routes';
import {useNow} from '../../store/clockStore';

/** The invitation links to the provider's page, which only a Verified provider has. */
function InvitationCard({entry}: {entry: AgendaEntry}): ReactElement | null {
  const {t} = useLocale();
  const {inviteCustomer} = useExternalApps();
  const provider = useOwnProvider().data;
  const isAhead = entry.scheduledAt > useNow();
  const isLandline =
    entry.customerPhone !== '' && normalizePhoneNumber(entry.customerPhone) === null;
  if (provider?.status !== 'Verified' || !isAhead || isLandline) {
    return null;
  }
  return (
    <CalloutCard
      tone="info"
      icon="message-text"
      hue="blue"
      title={t('agendaEntry.invitation.title')}
      message={t('agendaEntry.invitation.message')}>
      <Button
        isCompact
        variant="outline"
        icon="send"
        label={t('agendaEntry.invitation.action')}
        onPress={() => inviteCustomer(entry, provider)}
      />
    </CalloutCard>
  );
}

function EntryDetails({entry, onDelete}: {entry: AgendaEntry; onDelete: () => void}): ReactElement {
  const {t, language} = useLocale();
  const navigation = useNavigation();
  const now = useNow();
  const {name, phone} = useEntryCustomer(entry);
  const isUserMuted = useIsUserMuted();
  const {addressText, customerName, reminderDueAt, scheduledAt} = entry;
  return (
    <VisitScreen
      title={entry.title}
      tone={getDayOffset(scheduledAt, now) < 0 ? 'neutral' : 'primary'}
      lead={
        <Column>
          <VisitTime hasCountdown instant={scheduledAt} />
          <Text color="onLead">{t('agendaEntry.visibility')}</Text>
        </Column>
      }
      headerButtons={
        <>
          <IconButton
            icon="pencil-outline"
            color="onLead"
            label={t('common.edit')}
            onPress={() => navigation.navigate('AgendaEntryForm', {entry})}
          />
          <IconButton
            icon="trash-can-outline"
            color="onLead"
            label={t('common.remove')}
            onPress={onDelete}
          />
        </>
      }
      footer={phone !== null && <CallFooterButton name={name} phone={phone} />}>
      <FactList
        facts={[
          (customerName !== '' || phone !== null) && {
            icon: 'account-outline',
            value: name,
            label:
              phone === null
                ? t('agendaEntry.unnamedCustomer')
                : formatPhoneNumber(phone, language),
          },
          addressText !== '' && {
            icon: 'map-marker-outline',
            value: addressText,
            label: t('followUpDetail.address'),
            trailing: <DirectionsButton destination={{text: addressText, position: null}} />,
          },
          reminderDueAt === null
            ? scheduledAt > now && {
                icon: 'bell-off-outline',
                value: t('followUpDetail.noReminder'),
                label: t('followUpDetail.noReminderReason'),
              }
            : !isUserMuted && {
                icon: 'bell-outline',
                value: describeDayAndTime(t, language, reminderDueAt, now),
                label: t('agendaEntry.reminder'),
              },
        ]}
      />
      {reminderDueAt !== null && <NotificationPermissionBanner />}
      <InvitationCard entry={entry} />
    </VisitScreen>
  );
}

export function AgendaEntryScreen({route}: RootScreenProps<'AgendaEntry'>): ReactElement {
  const {t} = useLocale();
  const {entryId} = route.params;
  const query = useAgendaEntry(entryId);
  const confirmation = useDisclosure();
  const deletion = useCallable('deleteAgendaEntry');
  useCloseOnSuccess(deletion);
  return (
    <>
      {query.data ? (
        <EntryDetails entry={query.data} onDelete={confirmation.onOpen} />
      ) : (
        <VisitFallback query={query}>
          <MissingFollowUp title={t('agendaEntry.missingTitle')} />
        </VisitFallback>
      )}
      <ConfirmDialog
        {...confirmation}
        title={t('agendaEntry.deletion.title')}
        message={t('agendaEntry.deletion.message')}
        confirmLabel={t('agendaEntry.deletion.confirm')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate({id: entryId})}
      />
    </>
  );
}
