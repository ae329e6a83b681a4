import {splitWords} from './normalization';

interface NameEntry<Item> {
  item: Item;
  searchKey: string;
}

export type NameIndex<Item> = NameEntry<Item>[];

/**
 * Lists the name from each word onwards without its spaces: "Ali Reza" gives " alireza reza".
 * Any spacing of the name is then a substring, and a word prefix is a substring after a space.
 */
function createSearchKey(name: string): string {
  const words = splitWords(name);
  return words.map((_word, index) => ` ${words.slice(index).join('')}`).join('');
}

export function createNameIndex<Item>(
  items: readonly Item[],
  getName: (item: Item) => string,
): NameIndex<Item> {
  return items.map(item => ({item, searchKey: createSearchKey(getName(item))}));
}

/**
 * Returns the items whose name contains every word of `query`: word-prefix matches first, and
 * otherwise in input order. A `query` without letters or digits matches nothing.
 */
export function searchNames<Item>(index: NameIndex<Item>, query: string, maxCount: number): Item[] {
  const words = splitWords(query);
  if (words.length === 0) {
    return [];
  }
  const prefixes = words.map(word => ` ${word}`);
  const compoundPrefix = ` ${words.join('')}`;
  const prefixMatches: Item[] = [];
  const substringMatches: Item[] = [];
  for (const {item, searchKey} of index) {
    if (prefixMatches.length >= maxCount) {
      break;
    }
    // Most names fail the first check, which is several times cheaper than the second.
    if (searchKey.includes(words[0]) && includesAll(searchKey, words)) {
      const isPrefixMatch = includesAll(searchKey, prefixes) || searchKey.includes(compoundPrefix);
      (isPrefixMatch ? prefixMatches : substringMatches).push(item);
    }
  }
  return [...prefixMatches, ...substringMatches].slice(0, maxCount);
}

function includesAll(text: string, substrings: string[]): boolean {
  return substrings.every(substring => text.includes(substring));
}
