import {
  AppError,
  CALLABLE_SCHEMAS,
  type CallableName,
  type CallableResult,
  type ParsedInput,
  type User,
} from '@havali/domain';
import {assertSessionValid, requireUser, type Caller} from './caller';
import type {Context} from './context';
import {sanitizeInput} from './sanitizeInput';

/** A callable function without its HTTP transport: it checks the caller, parses `data` and acts. */
export type Callable<Name extends CallableName> = (
  context: Context,
  caller: Caller,
  data: unknown,
) => Promise<CallableResult<Name>>;

type Handler<Name extends CallableName, Actor> = (
  context: Context,
  actor: Actor,
  input: ParsedInput<Name>,
) => Promise<CallableResult<Name>>;

function parseInput<Name extends CallableName>(name: Name, data: unknown): ParsedInput<Name> {
  const result = CALLABLE_SCHEMAS[name].safeParse(sanitizeInput(data), {
    error: issue => (issue.code === 'custom' ? `Failed the ${issue.params?.rule} rule` : undefined),
  });
  if (!result.success) {
    const [{path, message}] = result.error.issues;
    throw new AppError('invalidInput', `${[name, ...path].join('.')}: ${message}`);
  }
  return result.data as ParsedInput<Name>;
}

/** Defines a callable that guests may call too. It still refuses a revoked session. */
export function definePublicCallable<Name extends CallableName>(
  name: Name,
  handleCall: Handler<Name, Caller>,
): Callable<Name> {
  return async (context, caller, data) => {
    if (caller.userId !== null && caller.session) {
      const user = (await context.collections.users.doc(caller.userId).get()).data();
      if (user) {
        assertSessionValid(user, caller);
      }
    }
    return handleCall(context, caller, parseInput(name, data));
  };
}

/** Defines a callable that requires an existing account. */
export function defineUserCallable<Name extends CallableName>(
  name: Name,
  handleCall: Handler<Name, User>,
): Callable<Name> {
  return async (context, caller, data) => {
    const user = await requireUser(context, caller.userId);
    assertSessionValid(user, caller);
    return handleCall(context, user, parseInput(name, data));
  };
}

/** Defines a callable that requires the `admin` claim. Its handler must write an audit entry. */
export function defineAdminCallable<Name extends CallableName>(
  name: Name,
  handleCall: Handler<Name, User>,
): Callable<Name> {
  const callAsUser = defineUserCallable(name, handleCall);
  return async (context, caller, data) => {
    if (!caller.isAdmin) {
      throw new AppError('forbidden', `${name} requires the admin claim`);
    }
    return callAsUser(context, caller, data);
  };
}
