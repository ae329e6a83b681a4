import type {CallableInput, CallableName, CallableResult} from '@havali/domain';
import type {Context} from '../functions/src/core/context';

export interface Terminal {
  printLine(text: string): void;
  readKey(): Promise<string>;
  readLine(prompt: string): Promise<string>;
  /** Opens `url` in the operator's browser. */
  openUrl(url: string): Promise<void>;
}

export interface CommandContext extends Terminal {
  context: Context;
  /** Runs a callable's handler in this process, as the account that `--as` names. */
  runCallable<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
  ): Promise<CallableResult<Name>>;
}
