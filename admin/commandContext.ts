import type {CallableInput, CallableName, CallableResult} from '@havali/domain';
import type {Context} from '../functions/src/core/context';

export interface CommandContext {
  context: Context;
  /** Runs a callable's handler in this process, as the account that `--as` names. */
  runCallable<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
  ): Promise<CallableResult<Name>>;
  printLine(text: string): void;
}
