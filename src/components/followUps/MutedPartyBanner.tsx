import type {FollowUp} from '@havali/domain';
import type {ReactElement} from 'react';
import {useOtherParty} from '../../hooks/followUps/useOtherParty';
import {useLocale} from '../../hooks/useLocale';
import {Banner} from '../feedback/Banner';

export function MutedPartyBanner({followUp}: {followUp: FollowUp}): ReactElement {
  const {t} = useLocale();
  const {name} = useOtherParty(followUp);
  return (
    <Banner tone="warning" icon="bell-off-outline" message={t('followUps.mutedParty', {name})} />
  );
}
