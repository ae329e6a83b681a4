import {applySavedListChanges} from './savedList';

describe('applySavedListChanges', () => {
  it('lists a newly saved provider first', () => {
    expect(applySavedListChanges(['a'], [{providerId: 'b', isSaved: true}])).toEqual(['b', 'a']);
  });

  it('does not duplicate a provider that is already saved', () => {
    expect(applySavedListChanges(['a'], [{providerId: 'a', isSaved: true}])).toEqual(['a']);
  });

  it('removes an unsaved provider', () => {
    expect(applySavedListChanges(['a', 'b'], [{providerId: 'a', isSaved: false}])).toEqual(['b']);
  });

  it('keeps at most 100 providers', () => {
    const providerIds = Array.from({length: 100}, (_, index) => `provider-${index}`);

    expect(applySavedListChanges(providerIds, [{providerId: 'a', isSaved: true}])).toHaveLength(
      100,
    );
  });
});
