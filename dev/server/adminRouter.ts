import {AppError, type CallableName} from '@havali/domain';
import {json, Router} from 'express';
import type {Context} from '../../functions/src/core/context';
import {CALLABLES} from '../../functions/src/registry';
import {DEV_HOST} from '../ports';
import {TEST_LOGINS} from '../testLogins';

/** `POST /<callable name>` runs a callable as the seeded admin, for the dev panel and browser tests. */
export function createAdminRouter(context: Context): Router {
  const caller = {userId: TEST_LOGINS.admin.userId, isAdmin: true, ipAddress: DEV_HOST};
  return Router().post('/:name', json(), async (request, response) => {
    try {
      const result = await CALLABLES[request.params.name as CallableName](
        context,
        caller,
        request.body,
      );
      response.json(result ?? null);
    } catch (error) {
      response.status(error instanceof AppError ? 400 : 500).json({message: String(error)});
    }
  });
}
