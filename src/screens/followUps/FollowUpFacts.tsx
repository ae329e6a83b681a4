import {
  findOpenProposal,
  formatAmount,
  isFollowUpUpcoming,
  predictReminderTime,
  type FollowUp,
} from '@havali/domain';
import type {ReactElement} from 'react';
import {DirectionsButton} from '../../components/followUps/DirectionsButton';
import {FactList, type Fact} from '../../components/followUps/FactList';
import {useVisibleAddress} from '../../hooks/followUps/useAddress';
import {useIsUserMuted} from '../../hooks/followUps/useMutedParties';
import {useLocale} from '../../hooks/useLocale';
import {describeDayAndTime} from '../../i18n/describeSchedule';
import {useNow} from '../../store/clockStore';
import {getOwnRole} from '../../store/sessionStore';

function useAddressFact(followUp: FollowUp): Fact | false {
  const {t} = useLocale();
  const now = useNow();
  const {text, destination} = useVisibleAddress(followUp);
  const role = getOwnRole(followUp);
  const hasOpenAddress = Boolean(followUp.hasAddress) && isFollowUpUpcoming(followUp, now);

  function describeAccess(): string {
    if (!hasOpenAddress) {
      return t('followUpDetail.address');
    }
    if (followUp.state === 'Pending') {
      return t(`followUpDetail.addressWithheld.${role}`);
    }
    if (destination === null) {
      return t('followUpDetail.addressUnavailable');
    }
    return t(
      destination.position
        ? `followUpDetail.addressWithPosition.${role}`
        : 'followUpDetail.address',
    );
  }

  return (
    (text !== '' || destination !== null || hasOpenAddress) && {
      icon: 'map-marker-outline',
      value: text || t(destination ? 'followUpDetail.positionOnly' : 'followUpDetail.address'),
      label: describeAccess(),
      trailing: role === 'provider' && destination && (
        <DirectionsButton destination={destination} />
      ),
    }
  );
}

interface FollowUpFactsProps {
  followUp: FollowUp;
  isOtherPartyMuted: boolean;
}

function useReminderFact({followUp, isOtherPartyMuted}: FollowUpFactsProps): Fact | false {
  const {t, language} = useLocale();
  const now = useNow();
  const isUserMuted = useIsUserMuted();
  const isPending = followUp.state === 'Pending';
  // Accepting a proposal confirms a request at the proposed time.
  const scheduledAt = (isPending ? findOpenProposal(followUp, now) : null) ?? followUp.scheduledAt;
  const reminderTime = predictReminderTime({...followUp, scheduledAt}, now, followUp);
  if (reminderTime !== null) {
    const confirmedLabel = t(
      isOtherPartyMuted ? 'agendaEntry.reminder' : 'followUpDetail.reminder',
    );
    return (
      !isUserMuted && {
        icon: 'bell-outline',
        value: describeDayAndTime(t, language, reminderTime, now),
        label: isPending ? t('followUpDetail.reminderIfConfirmed') : confirmedLabel,
      }
    );
  }
  return (
    followUp.isUpcoming &&
    followUp.scheduledAt > now && {
      icon: 'bell-off-outline',
      value: t('followUpDetail.noReminder'),
      label: t('followUpDetail.noReminderReason'),
    }
  );
}

export function FollowUpFacts(props: FollowUpFactsProps): ReactElement {
  const {followUp} = props;
  const {t, language} = useLocale();
  const {amountToman = null} = followUp;
  const amountFact: Fact | false = amountToman !== null && {
    icon: 'cash',
    value: t('prices.toman', {amount: formatAmount(amountToman, language)}),
    label: t(`followUpDetail.amount.${getOwnRole(followUp)}`),
  };
  return <FactList facts={[useAddressFact(followUp), amountFact, useReminderFact(props)]} />;
}
