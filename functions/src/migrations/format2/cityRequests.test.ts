import {runCommand} from '../../../../test/support/adminCommands';
import {createTestContext} from '../../../../test/support/testContext';

it.each([
  ['Hello, please bring Havali to my city: Shiraz', ['Shiraz']],
  ['سلام، لطفاً شهر من را هم به حوالی اضافه کنید: یزد\nممنون', ['یزد']],
  ['Hello, please bring Havali to my city:', undefined],
  ['My reminder did not arrive', undefined],
])('derives from the message %j the requested cities %j', async (text, expectedCities) => {
  const context = createTestContext();
  const thread = context.firestore.doc('supportThreads/u1');
  await thread.set({userId: 'u1', lastText: text, lastSentAt: 1, isAwaitingReply: true});
  await context.firestore
    .doc('supportMessages/m1')
    .set({id: 'm1', userId: 'u1', fromSupport: false, text, sentAt: 1});

  await runCommand(context, 'migrate');

  expect((await thread.get()).get('requestedCities')).toEqual(expectedCities);
});
