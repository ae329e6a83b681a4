import {listResponses} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {FollowUpCard} from '../../components/followUps/FollowUpCard';
import {FollowUpDialogs} from '../../components/followUps/FollowUpDialogs';
import {ResponseButtons} from '../../components/followUps/ResponseButtons';
import {TextLink} from '../../components/controls/TextLink';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {useFollowUpController} from '../../hooks/followUps/useFollowUpController';
import {useUpcomingFollowUps} from '../../hooks/followUps/useFollowUps';
import {useLocale} from '../../hooks/useLocale';
import {useNow} from '../../store/clockStore';

const MAX_CARD_COUNT = 3;

/** The earliest follow-ups that await the provider's response. The parent supplies the gaps. */
export function IncomingRequests(): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  const now = useNow();
  const controller = useFollowUpController();
  const requests = useUpcomingFollowUps('provider').filter(
    followUp => listResponses(followUp, 'provider', now).length > 0,
  );
  return (
    <>
      {requests.length > 0 && <SectionHeader title={t('dashboard.awaitingAnswer')} />}
      {requests.slice(0, MAX_CARD_COUNT).map(followUp => (
        <FollowUpCard
          key={followUp.id}
          hasPartyName
          isBadgeHidden={followUp.state === 'Pending'}
          followUp={followUp}>
          <ResponseButtons followUp={followUp} controller={controller} />
        </FollowUpCard>
      ))}
      {requests.length > MAX_CARD_COUNT && (
        <TextLink
          label={t('followUps.moreRequests', {count: requests.length - MAX_CARD_COUNT})}
          onPress={() => navigation.navigate('Main', {screen: 'AgendaTab'})}
        />
      )}
      <FollowUpDialogs controller={controller} />
    </>
  );
}
