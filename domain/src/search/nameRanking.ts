import {TITLES} from './lexicon/personNames';
import {listNameKeys, listNameQueryKeys} from './nameKeys';
import {splitWords} from './normalization';

interface RankedNames<Entry> {
  entries: Entry[];
  /** The query is the whole name of one of `entries`. */
  hasFullNameMatch: boolean;
  /** Each word of the query is a complete word in the name of one of `entries`. */
  hasWholeWordMatch: boolean;
}

/**
 * Orders the providers that the keys of `query` found: those spelled as typed first, then those
 * that only sound alike. When `isServiceQuery`, a name that sounds alike only in part is omitted.
 */
export function rankNameMatches<Entry extends {displayName: string}>(
  entries: Entry[],
  query: string,
  isServiceQuery: boolean,
): RankedNames<Entry> {
  const queryKeys = listNameQueryKeys(query);
  const queryWords = splitWords(query).filter(word => !TITLES.has(word));
  const matches = entries
    .map(entry => {
      const nameWords = splitWords(entry.displayName);
      return {
        entry,
        isSpelledAsTyped: queryWords.every(word =>
          nameWords.some(nameWord => nameWord.startsWith(word)),
        ),
        hasWholeWords: queryWords.every(word => nameWords.includes(word)),
        isFullName: queryWords.length > 1 && queryKeys.includes(listNameKeys(entry.displayName)[0]),
      };
    })
    .filter(match => !isServiceQuery || match.isSpelledAsTyped || match.isFullName)
    .sort(
      (first, second) =>
        Number(second.isSpelledAsTyped) - Number(first.isSpelledAsTyped) ||
        Number(second.isFullName) - Number(first.isFullName) ||
        Number(second.hasWholeWords) - Number(first.hasWholeWords),
    );
  return {
    entries: matches.map(match => match.entry),
    hasFullNameMatch: matches.some(match => match.isFullName),
    hasWholeWordMatch: matches.some(match => match.hasWholeWords),
  };
}
