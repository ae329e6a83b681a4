import {CLOSURE_REASONS, getOtherParty, type ClosureReason} from '@havali/domain';
import {useState, type ReactElement} from 'react';
import {useLocale} from '../../hooks/useLocale';
import {getOwnRole} from '../../store/sessionStore';
import {Button} from '../controls/Button';
import {ChoiceRow} from '../controls/ChoiceRow';
import {ErrorBanner} from '../feedback/ErrorBanner';
import {Column} from '../layout/Layout';
import {Sheet} from '../overlays/Sheet';
import {Text} from '../text/Text';
import type {FollowUpControlProps} from './ResponseButtons';

interface ClosureSheetProps extends FollowUpControlProps {
  command: 'decline' | 'cancel' | 'skipVisit' | 'endSeries';
}

/** Confirms a command that closes a follow-up, and asks for a reason to show to the other party. */
export function ClosureSheet({command, followUp, controller}: ClosureSheetProps): ReactElement {
  const {t} = useLocale();
  const [reason, setReason] = useState<ClosureReason | null>(null);
  const {mutation, closeDialog} = controller;
  const role = getOwnRole(followUp);
  const {name} = getOtherParty(followUp, role);
  return (
    <Sheet isOpen title={t(`followUps.dialogs.${command}.title`)} onClose={closeDialog}>
      <Text color="textSecondary">{t(`followUps.dialogs.${command}.message`, {name})}</Text>
      <Column role="radiogroup" aria-label={t('followUps.reasonLabel')}>
        <Text variant="label" weight="bold">
          {t('followUps.reasonLabel')}
        </Text>
        {CLOSURE_REASONS[role].map(option => (
          <ChoiceRow
            key={option}
            role="radio"
            title={t(`followUps.reasons.${option}`)}
            isSelected={option === reason}
            onPress={() => setReason(option === reason ? null : option)}
          />
        ))}
      </Column>
      <ErrorBanner error={mutation.error} />
      <Button
        variant="danger"
        label={t(`followUps.dialogs.${command}.confirm`)}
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
