import {z} from 'zod';
import {createPersistedStore} from './createPersistedStore';

const MAX_RECENT_QUERY_COUNT = 8;

const searchHistorySchema = z.object({queries: z.array(z.string())});

export const useSearchHistoryStore = createPersistedStore('searchHistory', searchHistorySchema, {
  queries: [],
});

export function addRecentQuery(query: string): void {
  useSearchHistoryStore.setState(({queries}) => ({
    queries: [...new Set([query, ...queries])].slice(0, MAX_RECENT_QUERY_COUNT),
  }));
}

export function clearRecentQueries(): void {
  useSearchHistoryStore.setState({queries: []});
}
