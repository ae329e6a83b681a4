import {z} from 'zod';
import {createPersistedStore} from './createPersistedStore';

const MAX_RECENT_QUERY_COUNT = 8;

export const useSearchHistoryStore = createPersistedStore<{queries: string[]}>(
  'searchHistory',
  {
    queries: [],
  },
  {queries: z.array(z.string())},
);

export function addRecentQuery(query: string): void {
  useSearchHistoryStore.setState(({queries}) => ({
    queries: [...new Set([query, ...queries])].slice(0, MAX_RECENT_QUERY_COUNT),
  }));
}

export function clearRecentQueries(): void {
  useSearchHistoryStore.setState({queries: []});
}
