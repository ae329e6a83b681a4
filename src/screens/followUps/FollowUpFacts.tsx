import {
  findNextReminderTime,
  formatAmount,
  isFollowUpUpcoming,
  type FollowUp,
} from '@havali/domain';
import type {ReactElement} from 'react';
import {DirectionsButton} from '../../components/followUps/DirectionsButton';
import {FactList, type Fact} from '../../components/followUps/FactList';
import {useVisibleAddress} from '../../hooks/followUps/useAddress';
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

function useReminderFact(followUp: FollowUp): Fact | false {
  const {t, language} = useLocale();
  const now = useNow();
  const reminderTime = findNextReminderTime(followUp, now);
  if (reminderTime !== null) {
    return {
      icon: 'bell-outline',
      value: describeDayAndTime(t, language, reminderTime, now),
      label: t(
        followUp.state === 'Pending'
          ? 'followUpDetail.reminderIfConfirmed'
          : 'followUpDetail.reminder',
      ),
    };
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

export function FollowUpFacts({followUp}: {followUp: FollowUp}): ReactElement {
  const {t, language} = useLocale();
  const {amountToman = null} = followUp;
  const amountFact: Fact | false = amountToman !== null && {
    icon: 'cash',
    value: t('prices.toman', {amount: formatAmount(amountToman, language)}),
    label: t(`followUpDetail.amount.${getOwnRole(followUp)}`),
  };
  return <FactList facts={[useAddressFact(followUp), amountFact, useReminderFact(followUp)]} />;
}
