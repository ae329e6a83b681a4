import {listResponses} from '@havali/domain';
import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {useCommandAppearance} from '../../components/followUps/appearance';
import {CallFooterButton} from '../../components/followUps/CallPartyButton';
import {
  ResponseButtons,
  type FollowUpControlProps,
} from '../../components/followUps/ResponseButtons';
import {useFollowUpCommands} from '../../hooks/followUps/useFollowUpCommands';
import {useOtherParty} from '../../hooks/followUps/useOtherParty';
import {useNow} from '../../store/clockStore';
import {getOwnRole} from '../../store/sessionStore';

/** The footer: the response buttons, the continuation of a closed follow-up, or else Call. */
export function MainAction({followUp, controller}: FollowUpControlProps): ReactElement {
  const now = useNow();
  const getAppearance = useCommandAppearance(followUp);
  const {name, phone} = useOtherParty(followUp);
  const {continuation} = useFollowUpCommands(followUp);
  const role = getOwnRole(followUp);
  if (listResponses(followUp, role, now).length > 0) {
    return <ResponseButtons isCompact={false} followUp={followUp} controller={controller} />;
  }
  if (continuation || phone === null) {
    const command = continuation ?? 'findAnother';
    const {icon, label} = getAppearance(command);
    return (
      <Button icon={icon} label={label} onPress={() => controller.runCommand(command, followUp)} />
    );
  }
  // This button replaces Confirm, so a double tap on that must not dial.
  return <CallFooterButton name={name} phone={phone} disabled={controller.isListShifting} />;
}
