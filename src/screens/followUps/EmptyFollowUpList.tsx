import type {FollowUpTab} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {EmptyState} from '../../components/feedback/EmptyState';
import type {LabelledAction} from '../../components/controls/TextLink';
import {useLocale} from '../../hooks/useLocale';

export function EmptyFollowUpList({tab}: {tab: FollowUpTab}): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  const browseAction: LabelledAction = {
    label: t('directory.findProvider'),
    icon: 'magnify',
    onPress: () => navigation.navigate('Main', {screen: 'HomeTab'}),
  };
  return (
    <EmptyState
      icon={tab === 'upcoming' ? 'calendar-blank' : 'history'}
      hue="green"
      title={t(`followUps.empty.customer.${tab}.title`)}
      message={t(`followUps.empty.customer.${tab}.message`)}
      action={browseAction}
    />
  );
}
