import {listCommands, listContinuations, type FollowUp, type FollowUpCommand} from '@havali/domain';
import {useNow} from '../../store/clockStore';
import {getOwnRole} from '../../store/sessionStore';
import {useOtherParty} from './useOtherParty';

/** The server refuses these for a provider that is not listed. */
const LISTED_PROVIDER_COMMANDS: FollowUpCommand[] = ['bookAgain', 'review'];

interface FollowUpCommands {
  commands: FollowUpCommand[];
  /** The first of `commands` that continues from a closed follow-up. */
  continuation: FollowUpCommand | undefined;
}

export function useFollowUpCommands(followUp: FollowUp): FollowUpCommands {
  const now = useNow();
  const role = getOwnRole(followUp);
  const isListed = useOtherParty(followUp).phone !== null;
  const commands = listCommands(followUp, role, now).filter(
    command => isListed || !LISTED_PROVIDER_COMMANDS.includes(command),
  );
  return {
    commands,
    continuation: listContinuations(followUp, role, now).find(command =>
      commands.includes(command),
    ),
  };
}
