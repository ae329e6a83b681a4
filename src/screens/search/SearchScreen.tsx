import {SEARCH_QUERY_LENGTH} from '@havali/domain';
import {useDeferredValue, useState, type ReactElement} from 'react';
import {useDebounce} from 'use-debounce';
import {FailedWrites} from '../../components/feedback/FailedWrites';
import {SearchField} from '../../components/forms/SearchField';
import {Header} from '../../components/layout/Header';
import {ScrollScreen} from '../../components/layout/Screen';
import {useCategorySearch, useQueryInterpretation} from '../../hooks/directory/useSearch';
import {useLocale} from '../../hooks/useLocale';
import {useHasRoomForIcon} from '../../theme';
import {PreferenceChips} from './PreferenceChips';
import {SafetyCard} from './SafetyCard';
import {SearchResults} from './SearchResults';
import {SearchSuggestions} from './SearchSuggestions';

const TYPING_PAUSE_MS = 400;

export function SearchScreen(): ReactElement {
  const {t} = useLocale();
  const [text, setText] = useState('');
  // Results render at a lower priority, so that they never delay a keystroke.
  const query = useDeferredValue(text.trim());
  const [debouncedQuery] = useDebounce(query, TYPING_PAUSE_MS);
  const {safetyTopic, preferences, removePreference} = useQueryInterpretation(query);
  const isSearchable =
    query.length >= SEARCH_QUERY_LENGTH.min && query.length <= SEARCH_QUERY_LENGTH.max;
  const hasRoomForExample = useHasRoomForIcon();
  const categories = useCategorySearch(query);

  return (
    <ScrollScreen
      header={
        <Header
          title={
            <SearchField
              autoFocus
              label={t('search.title')}
              placeholder={t(hasRoomForExample ? 'search.placeholder' : 'search.title')}
              value={text}
              onChangeText={setText}
            />
          }
        />
      }>
      {safetyTopic && <SafetyCard topic={safetyTopic} />}
      <PreferenceChips preferences={preferences} onRemove={removePreference} />
      <FailedWrites kind="contactEvent" />
      {isSearchable ? (
        <SearchResults
          query={query}
          matchedCategories={categories}
          preferences={preferences}
          isTypingPaused={debouncedQuery === query}
        />
      ) : (
        <SearchSuggestions onSelect={setText} />
      )}
    </ScrollScreen>
  );
}
