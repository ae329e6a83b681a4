import type {FollowUp} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useDistrictName} from '../../hooks/followUps/useAddress';
import {useOtherParty} from '../../hooks/followUps/useOtherParty';
import {useLocale} from '../../hooks/useLocale';
import {describeSeries, describeShortTime} from '../../i18n/describeSchedule';
import {joinTexts} from '../../i18n/joinTexts';
import {useNow} from '../../store/clockStore';
import {getOwnRole} from '../../store/sessionStore';
import {Card} from '../layout/Card';
import {Touchable} from '../controls/Touchable';
import {STATE_APPEARANCES, getFollowUpStatus} from './appearance';
import {FollowUpSummary} from './FollowUpSummary';

interface FollowUpCardProps {
  followUp: FollowUp;
  /** Adds a line with the other party's name. */
  hasPartyName?: boolean;
  isBadgeHidden?: boolean;
  children?: ReactNode;
}

/** A card with the tone of the follow-up's status. Pressing its summary opens the detail screen. */
export function FollowUpCard({
  followUp,
  hasPartyName,
  isBadgeHidden,
  children,
}: FollowUpCardProps): ReactElement {
  const {t, language} = useLocale();
  const navigation = useNavigation();
  const now = useNow();
  const time = describeShortTime(t, language, followUp.scheduledAt, now);
  const {name} = useOtherParty(followUp);
  const districtName = useDistrictName(followUp);
  const subtitleLines = [
    time,
    hasPartyName && joinTexts(t, [name, getOwnRole(followUp) === 'provider' && districtName]),
    followUp.series && describeSeries(t, followUp.series),
  ];
  return (
    <Card tone={STATE_APPEARANCES[getFollowUpStatus(followUp, now)].tone}>
      <Touchable
        onPress={() =>
          navigation.navigate('FollowUpDetail', {followUpId: followUp.id, listedFollowUp: followUp})
        }>
        <FollowUpSummary
          followUp={followUp}
          subtitleLines={subtitleLines.flatMap(line => line || [])}
          isBadgeHidden={isBadgeHidden}
        />
      </Touchable>
      {children}
    </Card>
  );
}
