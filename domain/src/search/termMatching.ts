import {getImpliedTerm, getTerm} from './lexicon';
import {findCorrections} from './spelling';
import {findBaseWord, findCompletions, findInflections, type Vocabulary} from './vocabulary';

const SIMILARITY = {
  exact: 1,
  completion: 0.8,
  inflection: 0.7,
  correction: 0.7,
  implication: 0.7,
  knownWordCompletion: 0.4,
};

const MIN_COMPOUND_HEAD_LENGTH = 3;

/** Index terms, each with its similarity (0–1) to one query word. */
export type TermMatches = Map<string, number>;

/**
 * Finds the terms that `word` may mean. Completions cover both an unfinished last word and the
 * head of a compound: "book" finds "bookshelf".
 */
export function matchTerms(vocabulary: Vocabulary, word: string, isLastWord: boolean): TermMatches {
  const matches: TermMatches = new Map();
  function addMatches(words: string[], similarity: number): void {
    for (const term of words.map(getTerm)) {
      matches.set(term, Math.max(similarity, matches.get(term) ?? 0));
    }
  }

  const baseWord = findBaseWord(vocabulary, word);
  const completions =
    isLastWord || word.length >= MIN_COMPOUND_HEAD_LENGTH ? findCompletions(vocabulary, word) : [];
  addMatches(findInflections(vocabulary, word), SIMILARITY.inflection);
  addMatches(
    completions,
    baseWord === word ? SIMILARITY.knownWordCompletion : SIMILARITY.completion,
  );
  if (baseWord) {
    const impliedTerm = getImpliedTerm(getTerm(baseWord));
    addMatches([baseWord], SIMILARITY.exact);
    addMatches(findInflections(vocabulary, baseWord), SIMILARITY.inflection);
    addMatches(impliedTerm ? [impliedTerm] : [], SIMILARITY.implication);
  }
  if (matches.size === 0) {
    addMatches(findCorrections(vocabulary, word), SIMILARITY.correction);
  }
  return matches;
}
