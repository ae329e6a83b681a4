import {isFollowUpUpcoming, type FollowUp} from '@havali/domain';
import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {LeadCallout} from '../../components/feedback/LeadCallout';
import {FollowUpCard} from '../../components/followUps/FollowUpCard';
import {Header} from '../../components/layout/Header';
import {ScrollScreen} from '../../components/layout/Screen';
import {useFollowUp} from '../../hooks/followUps/useFollowUps';
import {useLocale} from '../../hooks/useLocale';
import {useNow} from '../../store/clockStore';

interface EarlierFollowUpProps {
  followUp: FollowUp;
  onOpen: () => void;
  onCreateAnother: () => void;
}

/** Replaces the form when its last submission was stored although no response arrived. */
export function EarlierFollowUp({
  followUp: fetchedFollowUp,
  onOpen,
  onCreateAnother,
}: EarlierFollowUpProps): ReactElement {
  const {t} = useLocale();
  const followUp = useFollowUp(fetchedFollowUp.id, fetchedFollowUp).data ?? fetchedFollowUp;
  const isUpcoming = isFollowUpUpcoming(followUp, useNow());
  return (
    <ScrollScreen
      header={<Header backButton="close" title={t('followUpForm.create.title')} />}
      footer={
        <>
          <Button label={t('earlierFollowUp.open')} onPress={onOpen} />
          <Button
            variant="outline"
            label={t('earlierFollowUp.createAnother')}
            onPress={onCreateAnother}
          />
        </>
      }>
      <LeadCallout
        tone="primary"
        icon="calendar-check"
        title={t('earlierFollowUp.title')}
        message={t(isUpcoming ? 'earlierFollowUp.message' : 'followUpForm.earlierIsOver')}
      />
      <FollowUpCard hasPartyName followUp={followUp} />
    </ScrollScreen>
  );
}
