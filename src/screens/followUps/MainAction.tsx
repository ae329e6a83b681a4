import {listResponses} from '@havali/domain';
import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {useCommandAppearance} from '../../components/followUps/appearance';
import {
  ResponseButtons,
  type FollowUpControlProps,
} from '../../components/followUps/ResponseButtons';
import {useDialNumber} from '../../hooks/contacts/useDialNumber';
import {useFollowUpCommands} from '../../hooks/followUps/useFollowUpCommands';
import {useOtherParty} from '../../hooks/followUps/useOtherParty';
import {useLocale} from '../../hooks/useLocale';
import {useNow} from '../../store/clockStore';
import {getOwnRole} from '../../store/sessionStore';

/** The awaited answer, or the next step after a closed follow-up, or else a call to the other party. */
export function MainAction({followUp, controller}: FollowUpControlProps): ReactElement {
  const {t} = useLocale();
  const now = useNow();
  const dialNumber = useDialNumber();
  const getAppearance = useCommandAppearance(followUp);
  const {name, phone} = useOtherParty(followUp);
  const {continuation} = useFollowUpCommands(followUp);
  const role = getOwnRole(followUp);
  if (listResponses(followUp, role, now).length > 0) {
    return <ResponseButtons followUp={followUp} controller={controller} />;
  }
  if (continuation || phone === null) {
    const command = continuation ?? 'findAnother';
    const {icon, label} = getAppearance(command);
    return (
      <Button icon={icon} label={label} onPress={() => controller.runCommand(command, followUp)} />
    );
  }
  // This button replaces Confirm, so a double tap on that must not dial.
  return (
    <Button
      icon="phone"
      label={t('directory.callProvider', {name})}
      disabled={controller.isListShifting}
      onPress={() => dialNumber(phone)}
    />
  );
}
