import {
  ADMIN_PHONE,
  createAdminRunner,
  createFakeTerminal,
  runInTerminal,
} from '../../test/support/adminCommands';
import {insertUser} from '../../test/support/insertFixtures';
import {createCaller, createTestContext} from '../../test/support/testContext';
import {CALLABLES} from '../../functions/src/registry';

describe('support commands', () => {
  async function setUpThread(text) {
    const context = createTestContext();
    await insertUser(context, {id: 'u1'});
    await CALLABLES.sendSupportMessage(context, createCaller('u1'), {id: 'm1', text});
    // Format 1 stored control characters as typed.
    await context.firestore.doc('supportThreads/u1').update({lastText: text});
    context.clock.advanceBy(60_000);
    return createAdminRunner(context);
  }

  it("lists a thread without the control characters in the user's text", async () => {
    const runAsAdmin = await setUpThread('\u001b[2JAdd\nQom');

    expect(await runAsAdmin('list-threads')).toEqual([
      ['USER ID', 'PROVIDER ID', 'STATE', 'UPDATED', 'NAME', 'REQUESTED CITIES', 'LAST MESSAGE'],
      ['u1', '-', 'unanswered', '2027-01-09 12:00', 'Maryam Sadeghi', '-', 'Add Qom'],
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

describe('a thread with a city request', () => {
  let context;
  let runAsAdmin;

  function sendMessage(input) {
    return CALLABLES.sendSupportMessage(context, createCaller('u1'), input);
  }

  async function readThreadRow() {
    return (await runAsAdmin('list-threads'))[1];
  }

  beforeEach(async () => {
    context = createTestContext();
    await insertUser(context, {id: 'u1'});
    await sendMessage({id: 'm1', text: 'Add Qom', requestedCity: 'Qom'});
    runAsAdmin = await createAdminRunner(context);
  });

  it('lists the city after a later message', async () => {
    await sendMessage({id: 'm2', text: 'Thanks'});

    expect((await readThreadRow()).slice(-2)).toEqual(['Qom', 'Thanks']);
  });

  it('refuses another request without a city', async () => {
    await expect(sendMessage({id: 'm2', text: 'Add', requestedCity: ' '})).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });

  it('is closed by close-thread', async () => {
    await runAsAdmin('close-thread', 'u1');

    expect(await readThreadRow()).toContain('closed');
  });

  it("is reopened by the user's next message", async () => {
    await runAsAdmin('close-thread', 'u1');

    await sendMessage({id: 'm2', text: 'Any news?'});

    expect(await readThreadRow()).toContain('unanswered');
  });
});

describe('delete-account', () => {
  async function answerConfirmation(context, answer) {
    await insertUser(context, {id: 'u1', phone: '09351112233'});
    await createAdminRunner(context);
    await runInTerminal(
      context,
      createFakeTerminal([answer]),
      '--as',
      ADMIN_PHONE,
      'delete-account',
      '0935 111 2233',
    );
  }

  it('deletes the account after confirmation', async () => {
    const context = createTestContext();

    await answerConfirmation(context, 'delete');

    expect((await context.collections.users.doc('u1').get()).exists).toBe(false);
  });

  it('keeps the account without confirmation', async () => {
    const context = createTestContext();

    await expect(answerConfirmation(context, '')).rejects.toThrow('not confirmed');

    expect((await context.collections.users.doc('u1').get()).exists).toBe(true);
  });
});
