import {
  DAY_MS,
  getDefaultVisitTime,
  type Category,
  type FollowUp,
  type ListingEntry,
} from '@havali/domain';
import {useState, type ReactElement} from 'react';
import {EmptyState} from '../../components/feedback/EmptyState';
import {FormFallback} from '../../components/followUps/FormFallback';
import {useCatalog} from '../../hooks/directory/useCatalog';
import {useCatalogNames} from '../../hooks/directory/useCatalogNames';
import {useProviderEntry} from '../../hooks/directory/useProviderEntry';
import {useFollowUpRefusal} from '../../hooks/followUps/useFollowUpRefusal';
import {useCallable} from '../../hooks/useCallable';
import {useDocumentCreation} from '../../hooks/useDocumentCreation';
import {useLocale} from '../../hooks/useLocale';
import type {RootScreenProps} from '../../navigation/routes';
import {useOpenHome} from '../../navigation/useOpenHome';
import {getRememberedAddress} from '../../store/addressStore';
import {useNow} from '../../store/clockStore';
import {EarlierFollowUp} from './EarlierFollowUp';
import {FollowUpForm} from './FollowUpForm';

/** Returns the provider's skill that `categoryId` names or contains, or else their first. */
function selectSkillId(
  {categoryIds}: ListingEntry,
  categoriesById: Map<string, Category>,
  categoryId?: string,
): string {
  return (
    categoryIds.find(
      id => id === categoryId || (categoryId && categoriesById.get(id)?.parentId === categoryId),
    ) ?? categoryIds[0]
  );
}

export function CreateFollowUp({navigation, route}: RootScreenProps<'FollowUpForm'>): ReactElement {
  const {t} = useLocale();
  const {getSkillNames} = useCatalogNames();
  const {categoriesById} = useCatalog();
  const now = useNow();
  const openHome = useOpenHome();
  const {providerId} = route.params;
  const query = useProviderEntry(providerId);
  // Keeps the form and its input mounted when the provider is unlisted.
  const [provider, setProvider] = useState(query.data);
  if (query.data && query.data !== provider) {
    setProvider(query.data);
  }
  const {mutateAsync: createFollowUp} = useCallable('createFollowUp');
  const {id, earlierDocumentQuery, createDocument, replaceId} = useDocumentCreation<FollowUp>(
    'followUps',
    `followUp/${providerId}`,
  );
  const refusalCode = useFollowUpRefusal(providerId, id);

  if (earlierDocumentQuery.data === undefined) {
    return <FormFallback title={t('followUpForm.create.title')} query={earlierDocumentQuery} />;
  }
  if (earlierDocumentQuery.data) {
    return (
      <EarlierFollowUp
        followUp={earlierDocumentQuery.data}
        onOpen={() => {
          navigation.replace('FollowUpDetail', {followUpId: id});
          replaceId();
        }}
        onCreateAnother={replaceId}
      />
    );
  }
  if (!provider) {
    return (
      <FormFallback title={t('followUpForm.create.title')} query={query}>
        <EmptyState
          icon="account-off-outline"
          hue="brown"
          title={t('directory.noLongerListed')}
          action={{label: t('system.goHome'), onPress: openHome}}
        />
      </FormFallback>
    );
  }
  const categoryId = selectSkillId(provider, categoriesById, route.params.categoryId);
  return (
    <FollowUpForm
      followUpId={id}
      provider={provider}
      defaultValues={{
        title: route.params.title ?? getSkillNames([categoryId]),
        note: '',
        scheduledAt: getDefaultVisitTime(now + DAY_MS),
        leadMinutes: 60,
        address: getRememberedAddress(provider.cityId),
        amountToman: '',
        recurrence: null,
      }}
      refusalMessage={refusalCode ? t(`errors.${refusalCode}`) : undefined}
      saveValues={values =>
        createDocument(() => createFollowUp({...values, id, providerId, categoryId}))
      }
    />
  );
}
