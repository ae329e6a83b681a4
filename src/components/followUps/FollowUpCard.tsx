import {getFollowUpDisplayState, type FollowUp} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useOtherParty} from '../../hooks/followUps/useOtherParty';
import {useLocale} from '../../hooks/useLocale';
import {describeShortTime} from '../../i18n/describeSchedule';
import {useNow} from '../../store/clockStore';
import {Card} from '../layout/Card';
import {Touchable} from '../controls/Touchable';
import {STATE_APPEARANCES} from './appearance';
import {FollowUpSummary} from './FollowUpSummary';

interface FollowUpCardProps {
  followUp: FollowUp;
  /** Names the other party after the time. */
  hasPartyName?: boolean;
  children?: ReactNode;
}

/** A card in the tint of its state, whose summary opens the detail screen. */
export function FollowUpCard({followUp, hasPartyName, children}: FollowUpCardProps): ReactElement {
  const {t, language} = useLocale();
  const navigation = useNavigation();
  const now = useNow();
  const time = describeShortTime(t, language, followUp.scheduledAt, now);
  const {name} = useOtherParty(followUp);
  return (
    <Card tone={STATE_APPEARANCES[getFollowUpDisplayState(followUp, now)].tone}>
      <Touchable
        onPress={() =>
          navigation.navigate('FollowUpDetail', {followUpId: followUp.id, listedFollowUp: followUp})
        }>
        <FollowUpSummary
          followUp={followUp}
          subtitle={hasPartyName ? `${time}\n${name}` : time}
          titleLineCount={2}
        />
      </Touchable>
      {children}
    </Card>
  );
}
