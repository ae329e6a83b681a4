import {prefillDraft, setDraftText, useSupportStore} from './supportStore';

describe('prefillDraft', () => {
  beforeEach(() => setDraftText('My draft'));

  it('appends to the typed draft', () => {
    prefillDraft('I need a plumber.');

    expect(useSupportStore.getState().draftText).toBe('My draft\nI need a plumber.');
  });

  it('returns a function that removes an unedited text', () => {
    const undoPrefill = prefillDraft('I need a plumber.');

    undoPrefill();

    expect(useSupportStore.getState().draftText).toBe('My draft');
  });
});
