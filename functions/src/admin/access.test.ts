import {insertUser} from '../../../test/support/insertFixtures';
import {createCaller, createTestContext} from '../../../test/support/testContext';
import {ADMIN_CALLABLES} from '.';

describe('admin callables', () => {
  it.each(Object.entries(ADMIN_CALLABLES))(
    '%s rejects a user without the admin claim',
    async (_name, runCallable) => {
      const context = createTestContext();
      const {id} = await insertUser(context);

      await expect(runCallable(context, createCaller(id), {admin: true})).rejects.toMatchObject({
        code: 'forbidden',
      });
    },
  );
});
