import {listCommands, listContinuations, type FollowUp, type FollowUpCommand} from '@havali/domain';
import {useNow} from '../../store/clockStore';
import {getOwnRole} from '../../store/sessionStore';
import {useOtherParty} from './useOtherParty';

interface FollowUpCommands {
  commands: FollowUpCommand[];
  /** The next step after a closed follow-up. */
  continuation: FollowUpCommand | undefined;
}

/** The signed-in user's commands. `bookAgain` is omitted for a provider that is no longer listed. */
export function useFollowUpCommands(followUp: FollowUp): FollowUpCommands {
  const now = useNow();
  const role = getOwnRole(followUp);
  const isListed = useOtherParty(followUp).phone !== null;
  const commands = listCommands(followUp, role, now).filter(
    command => isListed || command !== 'bookAgain',
  );
  return {
    commands,
    continuation: listContinuations(followUp, role, now).find(command =>
      commands.includes(command),
    ),
  };
}
