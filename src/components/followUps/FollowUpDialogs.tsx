import {formatTime, type AgendaItem} from '@havali/domain';
import {useEffect, type ReactElement} from 'react';
import {useCloseOutdatedDialog} from '../../hooks/followUps/useCloseOutdatedDialog';
import {useFollowUpCommands} from '../../hooks/followUps/useFollowUpCommands';
import type {
  CommandDialogKind,
  FollowUpController,
} from '../../hooks/followUps/useFollowUpController';
import {useOtherParty} from '../../hooks/followUps/useOtherParty';
import {useLocale} from '../../hooks/useLocale';
import {useOpenAppSettings} from '../../hooks/useSystem';
import {ConfirmDialog} from '../overlays/ConfirmDialog';
import {Column} from '../layout/Layout';
import {Sheet} from '../overlays/Sheet';
import {ClosureSheet} from './ClosureSheet';
import {CommandRow} from './CommandRow';
import {ProposalSheet} from './ProposalSheet';
import type {FollowUpControlProps} from './ResponseButtons';

function CommandMenu({followUp, controller}: FollowUpControlProps): ReactElement {
  const {commands} = useFollowUpCommands(followUp);
  return (
    <Sheet isOpen title={followUp.title} onClose={controller.closeDialog}>
      <Column testID="follow-up-commands">
        {commands.map(command => (
          <CommandRow key={command} command={command} followUp={followUp} controller={controller} />
        ))}
      </Column>
    </Sheet>
  );
}

interface QuestionProps extends FollowUpControlProps {
  name: 'reviewOffer' | 'calendarDenied' | 'block' | 'markDone' | 'conflict';
  conflictingItem?: AgendaItem;
  onConfirm: () => void;
}

function Question({
  name,
  followUp,
  controller,
  conflictingItem,
  onConfirm,
}: QuestionProps): ReactElement {
  const {t, language} = useLocale();
  const {mutation} = controller;
  const party = useOtherParty(followUp);
  return (
    <ConfirmDialog
      isOpen
      title={t(`followUps.dialogs.${name}.title`)}
      message={t(`followUps.dialogs.${name}.message`, {
        name: party.name,
        title: conflictingItem?.title,
        time: conflictingItem && formatTime(conflictingItem.scheduledAt, language),
      })}
      confirmLabel={t(`followUps.dialogs.${name}.confirm`)}
      dismissLabel={t(`followUps.dialogs.${name}.dismiss`)}
      variant={name === 'block' ? 'danger' : 'primary'}
      isLoading={mutation.isPending}
      error={name === 'calendarDenied' ? null : mutation.error}
      onConfirm={onConfirm}
      onClose={controller.closeDialog}
    />
  );
}

/** Closes when the conflicting item is moved or cancelled. */
function ConflictQuestion(props: Omit<QuestionProps, 'name'>): ReactElement | null {
  const {findConflict, closeDialog} = props.controller;
  const conflictingItem = findConflict(props.followUp);
  useEffect(() => {
    if (!conflictingItem) {
      closeDialog();
    }
  }, [conflictingItem, closeDialog]);
  return conflictingItem ? (
    <Question {...props} name="conflict" conflictingItem={conflictingItem} />
  ) : null;
}

interface CommandDialogProps extends FollowUpControlProps {
  kind: CommandDialogKind;
}

function CommandDialog({kind, ...props}: CommandDialogProps): ReactElement {
  const {followUp, controller} = props;
  useCloseOutdatedDialog(followUp, controller);
  switch (kind) {
    case 'menu':
      return <CommandMenu {...props} />;
    case 'propose':
      return <ProposalSheet {...props} />;
    case 'decline':
    case 'cancel':
    case 'skipVisit':
    case 'endSeries':
      return <ClosureSheet {...props} command={kind} />;
    case 'confirm':
    case 'acknowledgeTimeChange':
      return (
        <ConflictQuestion
          {...props}
          onConfirm={() => controller.mutation.mutate({command: kind, followUp})}
        />
      );
    case 'block':
    case 'markDone':
      return (
        <Question
          {...props}
          name={kind}
          onConfirm={() => controller.mutation.mutate({command: kind, followUp})}
        />
      );
  }
}

/** Renders the menu, confirmation or offer that `controller` has open. */
export function FollowUpDialogs({
  controller,
}: {
  controller: FollowUpController;
}): ReactElement | null {
  const openAppSettings = useOpenAppSettings();
  const {dialog, runCommand, closeDialog} = controller;
  if (!dialog) {
    return null;
  }

  const {kind, followUp} = dialog;
  const props = {followUp, controller};
  switch (kind) {
    case 'reviewOffer':
      return <Question {...props} name={kind} onConfirm={() => runCommand('review', followUp)} />;
    case 'calendarDenied':
      return (
        <Question
          {...props}
          name={kind}
          onConfirm={() => {
            closeDialog();
            openAppSettings();
          }}
        />
      );
    default:
      return <CommandDialog {...props} kind={kind} />;
  }
}
