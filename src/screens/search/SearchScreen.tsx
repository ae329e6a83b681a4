import {useDeferredValue, useState, type ReactElement} from 'react';
import {Header} from '../../components/layout/Header';
import {ScrollScreen} from '../../components/layout/Screen';
import {SearchField} from '../../components/forms/SearchField';
import {useLocale} from '../../hooks/useLocale';
import {SearchResults} from './SearchResults';

export function SearchScreen(): ReactElement {
  const {t} = useLocale();
  const [text, setText] = useState('');
  // Results render at a lower priority, so that they never delay a keystroke.
  const query = useDeferredValue(text.trim());
  return (
    <ScrollScreen
      header={
        <Header
          title={
            <SearchField
              autoFocus
              label={t('search.title')}
              placeholder={t('search.placeholder')}
              value={text}
              onChangeText={setText}
            />
          }
        />
      }>
      <SearchResults query={query} onSelectSuggestion={setText} />
    </ScrollScreen>
  );
}
