import {createAdminRunner} from '../../test/support/adminCommands';
import {insertUser} from '../../test/support/insertFixtures';
import {createCaller, createTestContext} from '../../test/support/testContext';
import {CALLABLES} from '../../functions/src/registry';

describe('support commands', () => {
  async function setUpThread(text) {
    const context = createTestContext();
    await insertUser(context, {id: 'u1'});
    await CALLABLES.sendSupportMessage(context, createCaller('u1'), {id: 'm1', text});
    context.clock.advanceBy(60_000);
    return createAdminRunner(context);
  }

  it("lists a thread without the control characters in the user's text", async () => {
    const runAsAdmin = await setUpThread('\u001b[2JAdd\nQom');

    expect(await runAsAdmin('list-threads')).toEqual([
      ['USER ID', 'PROVIDER ID', 'STATE', 'UPDATED', 'NAME', 'LAST MESSAGE'],
      ['u1', '-', 'unanswered', '2027-01-09 12:00', 'Maryam Sadeghi', 'Add Qom'],
    ]);
  });

  it('appends a reply to the thread', async () => {
    const runAsAdmin = await setUpThread('Add Qom');

    await runAsAdmin('reply', 'u1', 'It is planned');

    expect(await runAsAdmin('list-messages', 'u1')).toEqual([
      ['SENT', 'FROM', 'TEXT'],
      ['2027-01-09 12:00', 'user', 'Add Qom'],
      ['2027-01-09 12:01', 'support', 'It is planned'],
    ]);
  });
});
