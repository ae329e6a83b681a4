import {getOtherParty, listCommands} from '@havali/domain';
import type {ReactElement} from 'react';
import type {FollowUpController} from '../../hooks/followUps/useFollowUpController';
import {useLocale} from '../../hooks/useLocale';
import {useOpenAppSettings} from '../../hooks/useSystem';
import {useNow} from '../../store/clockStore';
import {getOwnRole} from '../../store/sessionStore';
import {ConfirmDialog} from '../overlays/ConfirmDialog';
import {Column} from '../layout/Layout';
import {Sheet} from '../overlays/Sheet';
import {CommandRow} from './CommandRow';

/** Renders the menu, confirmation or offer that `controller` has open. */
export function FollowUpDialogs({
  controller,
}: {
  controller: FollowUpController;
}): ReactElement | null {
  const {t} = useLocale();
  const openAppSettings = useOpenAppSettings();
  const now = useNow();
  const {dialog, mutation, runCommand, closeDialog} = controller;
  if (!dialog) {
    return null;
  }

  const {kind, followUp} = dialog;
  if (kind === 'menu') {
    return (
      <Sheet isOpen title={followUp.title} onClose={closeDialog}>
        <Column>
          {listCommands(followUp, getOwnRole(followUp), now).map(command => (
            <CommandRow
              key={command}
              command={command}
              followUp={followUp}
              controller={controller}
            />
          ))}
        </Column>
      </Sheet>
    );
  }

  const {name} = getOtherParty(followUp, getOwnRole(followUp));
  const dialogProps = {
    isOpen: true,
    title: t(`followUps.dialogs.${kind}.title`),
    message: t(`followUps.dialogs.${kind}.message`, {name}),
    confirmLabel: t(`followUps.dialogs.${kind}.confirm`),
    dismissLabel: t(`followUps.dialogs.${kind}.dismiss`),
    onClose: closeDialog,
  };
  switch (kind) {
    case 'reviewOffer':
      return (
        <ConfirmDialog
          {...dialogProps}
          variant="primary"
          onConfirm={() => runCommand('review', followUp)}
        />
      );
    case 'calendarDenied':
      return (
        <ConfirmDialog
          {...dialogProps}
          variant="primary"
          onConfirm={() => {
            closeDialog();
            openAppSettings();
          }}
        />
      );
    default:
      return (
        <ConfirmDialog
          {...dialogProps}
          variant={kind === 'markDone' ? 'primary' : 'danger'}
          isLoading={mutation.isPending}
          error={mutation.error}
          onConfirm={() => mutation.mutate({command: kind, followUp})}
        />
      );
  }
}
