import {HOUR_MS, getOtherParty, getTehranDayStart, type FollowUp} from '@havali/domain';
import {useState, type ReactElement} from 'react';
import {EmptyState} from '../../components/feedback/EmptyState';
import {MissingFollowUp} from '../../components/followUps/MissingFollowUp';
import {Header} from '../../components/layout/Header';
import {QueryBoundary, type QueryState} from '../../components/feedback/QueryBoundary';
import {ScrollScreen} from '../../components/layout/Screen';
import {Skeleton, SkeletonBlock} from '../../components/feedback/Skeleton';
import {useCatalogNames} from '../../hooks/directory/useCatalogNames';
import {useProviderEntry} from '../../hooks/directory/useProviderEntry';
import {useFollowUpRefusal} from '../../hooks/followUps/useFollowUpRefusal';
import {useFollowUp} from '../../hooks/followUps/useFollowUps';
import {useCallable} from '../../hooks/useCallable';
import {useDocumentCreation} from '../../hooks/useDocumentCreation';
import {useLocale} from '../../hooks/useLocale';
import type {RootScreenProps} from '../../navigation/routes';
import {useNow} from '../../store/clockStore';
import {EarlierFollowUp} from './EarlierFollowUp';
import {FollowUpForm} from './FollowUpForm';

type ScreenProps = RootScreenProps<'FollowUpForm'>;

const DEFAULT_TIME_OF_DAY_MS = 10 * HOUR_MS;
const SKELETON_FIELD_HEIGHTS = [76, 104, 76, 68, 136];

interface FormFallbackProps {
  title: string;
  query: QueryState<unknown>;
  /** Shown when `query` found nothing. */
  children?: ReactElement;
}

function FormFallback({title, query, children}: FormFallbackProps): ReactElement {
  const skeleton = (
    <Skeleton>
      {SKELETON_FIELD_HEIGHTS.map((height, index) => (
        <SkeletonBlock key={index} height={height} />
      ))}
    </Skeleton>
  );
  return (
    <ScrollScreen header={<Header backButton="close" title={title} />}>
      <QueryBoundary query={query} skeleton={skeleton}>
        {() => children}
      </QueryBoundary>
    </ScrollScreen>
  );
}

function CreateFollowUp({navigation, route}: ScreenProps): ReactElement {
  const {t} = useLocale();
  const {getSkillNames} = useCatalogNames();
  const now = useNow();
  const {providerId} = route.params;
  const query = useProviderEntry(providerId);
  // The form stays open, with its text, if the provider is unlisted while the user types.
  const [provider, setProvider] = useState(query.data);
  if (query.data && query.data !== provider) {
    setProvider(query.data);
  }
  const {mutateAsync: createFollowUp} = useCallable('createFollowUp');
  const {id, earlierDocumentQuery, createDocument, replaceId} = useDocumentCreation<FollowUp>(
    'followUps',
    `followUp/${providerId}`,
  );

  function openFollowUp(): void {
    navigation.replace('FollowUpDetail', {followUpId: id});
  }

  if (earlierDocumentQuery.data === undefined) {
    return <FormFallback title={t('followUpForm.create.title')} query={earlierDocumentQuery} />;
  }
  if (earlierDocumentQuery.data) {
    return (
      <EarlierFollowUp
        followUp={earlierDocumentQuery.data}
        onOpen={() => {
          openFollowUp();
          replaceId();
        }}
        onCreateAnother={replaceId}
      />
    );
  }
  if (!provider) {
    return (
      <FormFallback title={t('followUpForm.create.title')} query={query}>
        <EmptyState icon="account-off-outline" hue="brown" title={t('directory.noLongerListed')} />
      </FormFallback>
    );
  }
  return (
    <FollowUpForm
      mode="create"
      provider={{name: provider.displayName, photoKey: provider.photoKey}}
      defaultValues={{
        title: getSkillNames(provider.categoryIds.slice(0, 1)),
        note: '',
        scheduledAt: getTehranDayStart(now, 1) + DEFAULT_TIME_OF_DAY_MS,
        leadMinutes: 60,
      }}
      saveValues={values => createDocument(() => createFollowUp({...values, id, providerId}))}
      onSaved={openFollowUp}
    />
  );
}

function EditFollowUp({followUpId}: {followUpId: string}): ReactElement {
  const {t} = useLocale();
  const query = useFollowUp(followUpId);
  const {mutateAsync: editFollowUp} = useCallable('editFollowUp');

  if (!query.data) {
    return (
      <FormFallback title={t('followUpForm.edit.title')} query={query}>
        <MissingFollowUp />
      </FormFallback>
    );
  }
  const {id, revision, title, note, scheduledAt, leadMinutes} = query.data;
  return (
    <FollowUpForm
      mode="edit"
      provider={getOtherParty(query.data, 'customer')}
      defaultValues={{title, note, scheduledAt, leadMinutes}}
      storedFollowUp={query.data}
      saveValues={values => editFollowUp({...values, id, revision})}
    />
  );
}

/** Replaces the form with the reason when the server would refuse any new request. */
function CreateFollowUpIfEligible(props: ScreenProps): ReactElement {
  const {t} = useLocale();
  const refusalQuery = useFollowUpRefusal(props.route.params.providerId);

  if (refusalQuery.data === null) {
    return <CreateFollowUp {...props} />;
  }
  return (
    <FormFallback title={t('followUpForm.create.title')} query={refusalQuery}>
      <EmptyState
        icon="calendar-remove-outline"
        hue="brown"
        title={t('followUpForm.refusalTitle')}
        message={refusalQuery.data && t(`errors.${refusalQuery.data}`)}
        action={{label: t('followUpForm.refusalAction'), onPress: () => props.navigation.goBack()}}
      />
    </FormFallback>
  );
}

export function FollowUpFormScreen(props: ScreenProps): ReactElement {
  const {followUpId} = props.route.params;
  return followUpId ? (
    <EditFollowUp followUpId={followUpId} />
  ) : (
    <CreateFollowUpIfEligible {...props} />
  );
}
