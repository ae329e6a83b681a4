import {
  CLOSURE_REASONS,
  hasPlannedVisits,
  isRequestExpired,
  isUnansweredRequest,
  type ClosureReason,
  type FollowUp,
} from '@havali/domain';
import {useState, type ReactElement} from 'react';
import {useIsOtherPartyMuted} from '../../hooks/followUps/useMutedParties';
import {useOtherParty} from '../../hooks/followUps/useOtherParty';
import {useIsInDoubleTapInterval} from '../../hooks/useIsInDoubleTapInterval';
import {useLocale} from '../../hooks/useLocale';
import {describeFullTime} from '../../i18n/describeSchedule';
import {useNow} from '../../store/clockStore';
import {getOwnRole} from '../../store/sessionStore';
import {Button} from '../controls/Button';
import {ErrorBanner} from '../feedback/ErrorBanner';
import {ChipField} from '../forms/ChipField';
import {Column} from '../layout/Layout';
import {Sheet} from '../overlays/Sheet';
import {Text} from '../text/Text';
import type {FollowUpControlProps} from './ResponseButtons';

interface ClosureSheetProps extends FollowUpControlProps {
  command: 'decline' | 'cancel' | 'skipVisit' | 'endSeries';
}

/** The server withdraws an undelivered request without a notification. */
function useClosureNotice(followUp: FollowUp): string {
  const {t} = useLocale();
  const {name} = useOtherParty(followUp);
  const isWithdrawal = getOwnRole(followUp) === 'customer' && isUnansweredRequest(followUp);
  const notice = isWithdrawal ? 'withdrawn' : 'announced';
  return t(`followUps.closureNotices.${useIsOtherPartyMuted(followUp) ? 'muted' : notice}`, {name});
}

function useClosureMessage({command, followUp}: ClosureSheetProps): string {
  const {t} = useLocale();
  const notice = useClosureNotice(followUp);
  if (isRequestExpired(followUp, useNow())) {
    return t('followUps.expiredRequestClosure');
  }
  const message = `${notice} ${t(`followUps.dialogs.${command}.message`)}`;
  const isSeriesEndImplied =
    (command === 'decline' || command === 'cancel') && hasPlannedVisits(followUp);
  return isSeriesEndImplied ? `${message} ${t('followUpDetail.seriesEnded')}` : message;
}

/** Confirms a command that closes a follow-up, with an optional reason for the other party. */
export function ClosureSheet(props: ClosureSheetProps): ReactElement {
  const {command, followUp, controller} = props;
  const {mutation, closeDialog} = controller;
  const {t, language} = useLocale();
  const message = useClosureMessage(props);
  const isInDoubleTapInterval = useIsInDoubleTapInterval();
  const [reason, setReason] = useState<ClosureReason | null>(null);
  return (
    <Sheet isOpen title={t(`followUps.dialogs.${command}.title`)} onClose={closeDialog}>
      <Column>
        <Text weight="bold" numberOfLines={2}>
          {followUp.title}
        </Text>
        <Text variant="label">{describeFullTime(t, language, followUp.scheduledAt)}</Text>
      </Column>
      <Text color="textSecondary">{message}</Text>
      <ChipField
        label={t('followUps.reasonLabel')}
        options={CLOSURE_REASONS[getOwnRole(followUp)].map(value => ({
          value,
          label: t(`followUps.reasons.${value}`),
        }))}
        selectedValue={reason}
        onSelect={value => setReason(value === reason ? null : value)}
      />
      <ErrorBanner error={mutation.error} />
      <Button
        variant="danger"
        label={t(`followUps.dialogs.${command}.confirm`)}
        disabled={isInDoubleTapInterval}
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate({command, followUp, reason})}
      />
      <Button
        variant="outline"
        label={t(`followUps.dialogs.${command}.dismiss`)}
        onPress={closeDialog}
      />
    </Sheet>
  );
}
