import {DAY_MS, getDefaultVisitTime, type AgendaEntry} from '@havali/domain';
import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {CalloutCard} from '../../components/feedback/CalloutCard';
import {FormFallback} from '../../components/followUps/FormFallback';
import {useAgendaEntry} from '../../hooks/followUps/useAgenda';
import {useCallable} from '../../hooks/useCallable';
import {useDocumentCreation} from '../../hooks/useDocumentCreation';
import {useLocale} from '../../hooks/useLocale';
import type {RootScreenProps} from '../../navigation/routes';
import {useNow} from '../../store/clockStore';
import {EntryForm} from './EntryForm';

type ScreenProps = RootScreenProps<'AgendaEntryForm'>;

function CreateEntry({navigation, route}: ScreenProps): ReactElement {
  const {t} = useLocale();
  const now = useNow();
  const {mutateAsync: saveEntry} = useCallable('saveAgendaEntry');
  const {id, earlierDocumentQuery, createDocument, replaceId} = useDocumentCreation<AgendaEntry>(
    'agendaEntries',
    'agendaEntry',
  );

  function openEarlierEntry(): void {
    navigation.replace('AgendaEntry', {entryId: id});
    replaceId();
  }

  if (earlierDocumentQuery.data !== null) {
    return (
      <FormFallback title={t('agendaEntry.create.title')} query={earlierDocumentQuery}>
        <CalloutCard
          tone="primary"
          icon="calendar-check"
          hue="green"
          title={t('agendaEntry.earlier.title')}
          message={earlierDocumentQuery.data?.title ?? ''}>
          <Button label={t('agendaEntry.earlier.open')} onPress={openEarlierEntry} />
          <Button
            variant="outline"
            label={t('agendaEntry.earlier.createAnother')}
            onPress={replaceId}
          />
        </CalloutCard>
      </FormFallback>
    );
  }
  return (
    <EntryForm
      entryId={id}
      defaultValues={{
        title: '',
        customerName: '',
        customerPhone: '',
        addressText: '',
        scheduledAt: getDefaultVisitTime(route.params.day ?? now + DAY_MS),
        leadMinutes: 60,
      }}
      saveValues={values => createDocument(() => saveEntry({...values, id}))}
    />
  );
}

function EditEntry({openedEntry}: {openedEntry: AgendaEntry}): ReactElement {
  const entry = useAgendaEntry(openedEntry.id).data ?? openedEntry;
  const {mutateAsync: saveEntry} = useCallable('saveAgendaEntry');
  return (
    <EntryForm
      entryId={entry.id}
      defaultValues={entry}
      storedEntry={entry}
      saveValues={values => saveEntry({...values, id: entry.id})}
    />
  );
}

export function AgendaEntryFormScreen(props: ScreenProps): ReactElement {
  const {entry} = props.route.params;
  return entry ? <EditEntry openedEntry={entry} /> : <CreateEntry {...props} />;
}
