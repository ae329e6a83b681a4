import {EMPTY_HISTORY, mergeNewestPage, mergeOlderPage} from './messageHistory';

function createMessages(newestNumber: number, oldestNumber: number) {
  return Array.from({length: newestNumber - oldestNumber + 1}, (_, index) => ({
    id: `message-${newestNumber - index}`,
  }));
}

const HISTORY = {messages: createMessages(60, 31), hasOlderMessages: true};

describe('mergeNewestPage', () => {
  it.each([
    [29, false],
    [30, true],
  ])('sets hasOlderMessages after a first page of %i to %s', (messageCount, expectedValue) => {
    expect(mergeNewestPage(EMPTY_HISTORY, createMessages(messageCount, 1)).hasOlderMessages).toBe(
      expectedValue,
    );
  });

  it('keeps the messages that have left the newest page', () => {
    expect(mergeNewestPage(HISTORY, createMessages(62, 33)).messages).toEqual(
      createMessages(62, 31),
    );
  });

  it('replaces a history that the page does not overlap', () => {
    expect(mergeNewestPage(HISTORY, createMessages(100, 71)).messages).toEqual(
      createMessages(100, 71),
    );
  });
});

describe('mergeOlderPage', () => {
  it('ends the history at a partial page', () => {
    expect(mergeOlderPage(HISTORY, createMessages(30, 21), {id: 'message-31'})).toEqual({
      messages: createMessages(60, 21),
      hasOlderMessages: false,
    });
  });

  it('ignores a page whose cursor is no longer the oldest message', () => {
    expect(mergeOlderPage(HISTORY, createMessages(9, 1), {id: 'message-10'})).toBe(HISTORY);
  });
});
