import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Header} from '../../components/layout/Header';
import {QueryBoundary} from '../../components/feedback/QueryBoundary';
import {ScrollScreen} from '../../components/layout/Screen';
import {CardListSkeleton} from '../../components/feedback/Skeleton';
import {useOwnProvider, useProfileChange} from '../../hooks/provider/useOwnProvider';
import {useLocale} from '../../hooks/useLocale';
import {ProfileEditorForm} from './ProfileEditorForm';

export function EditProviderScreen(): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  const providerQuery = useOwnProvider();
  const changeQuery = useProfileChange();
  if (providerQuery.data && changeQuery.data !== undefined) {
    return <ProfileEditorForm provider={providerQuery.data} change={changeQuery.data} />;
  }
  return (
    <ScrollScreen header={<Header title={t('editProvider.title')} />}>
      <QueryBoundary<unknown>
        query={providerQuery.data ? changeQuery : providerQuery}
        skeleton={<CardListSkeleton />}>
        {() => (
          <EmptyState
            icon="account-off-outline"
            hue="brown"
            title={t('errors.notFound')}
            action={{
              label: t('common.messageSupport'),
              onPress: () => navigation.navigate('SupportChat'),
            }}
          />
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
}
