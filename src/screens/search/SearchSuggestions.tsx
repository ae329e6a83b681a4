import type {ReactElement} from 'react';
import {Chip} from '../../components/controls/Chip';
import {Row} from '../../components/layout/Layout';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {Text} from '../../components/text/Text';
import {useLocale} from '../../hooks/useLocale';
import {clearRecentQueries, useSearchHistoryStore} from '../../store/searchHistoryStore';

export function SearchSuggestions({onSelect}: {onSelect: (query: string) => void}): ReactElement {
  const {t} = useLocale();
  const recentQueries = useSearchHistoryStore(history => history.queries);
  return (
    <>
      {recentQueries.length > 0 && (
        <>
          <SectionHeader
            title={t('search.recentQueries')}
            action={{label: t('search.clearHistory'), onPress: clearRecentQueries}}
          />
          <Row wrap gap="sm">
            {recentQueries.map(query => (
              <Chip key={query} icon="history" label={query} onPress={() => onSelect(query)} />
            ))}
          </Row>
        </>
      )}
      <SectionHeader title={t('search.examplesTitle')} />
      <Text variant="label" color="textSecondary">
        {t('search.hint')}
      </Text>
      <Row wrap gap="sm">
        {t('search.examples', {returnObjects: true}).map(query => (
          <Chip key={query} label={query} onPress={() => onSelect(query)} />
        ))}
      </Row>
    </>
  );
}
