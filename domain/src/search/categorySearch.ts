import type {Category} from '../catalog/models';
import type {CategoryIndex, Phrase} from './categoryIndex';
import {GENERIC_TERM_WEIGHT, getTermWeight} from './lexicon';
import {hasSurnameEnding} from './lexicon/personNames';
import {createMultimap} from './multimap';
import {parseQuery} from './queryParser';
import {matchTerms, type TermMatches} from './termMatching';

const MAX_RESULT_COUNT = 8;
const MIN_SHARE_OF_BEST_SCORE = {sameGroup: 0.35, otherWord: 0.55, sharedWords: 0.8};
const MIN_GUESSABLE_LENGTH = 5;
const NAME_BOOST = 1.3;
const REPETITION_BOOST = 0.2;

/** The occurrence of one query word in one phrase. */
interface Hit {
  phrase: Phrase;
  weight: number;
  isExact: boolean;
}

interface Candidate {
  category: Category;
  categoryIndex: number;
  score: number;
  /** The weight of the best hit of each query word. */
  wordWeights: number[];
  /** The query is one of the category's names or synonyms. */
  isExactMatch: boolean;
}

/** Returns the categories that fit `query`, best first; ties keep the catalogue order. */
export function searchCategories(index: CategoryIndex, query: string): Category[] {
  const parsedWords = parseQuery(index, query);
  const words = [...new Set(parsedWords)];
  const hitsPerWord = words.map(word =>
    findHits(index, matchTerms(index.vocabulary, word, word === parsedWords.at(-1))),
  );
  if (isSubjectUnknown(words, hitsPerWord)) {
    return [];
  }
  const candidates = scoreCategories(hitsPerWord, index.categories).sort(
    (first, second) => second.score - first.score || first.categoryIndex - second.categoryIndex,
  );
  return candidates
    .filter(
      candidate =>
        candidate.isExactMatch || candidate.score >= getMinScore(candidate, candidates[0]),
    )
    .slice(0, MAX_RESULT_COUNT)
    .map(candidate => candidate.category);
}

function getGroupId({id, parentId}: Category): string {
  return parentId ?? id;
}

/** Another trade must be a near tie, unless it accounts for a specific word that `best` does not. */
function getMinScore(candidate: Candidate, best: Candidate): number {
  const {sameGroup, otherWord, sharedWords} = MIN_SHARE_OF_BEST_SCORE;
  if (getGroupId(candidate.category) === getGroupId(best.category)) {
    return best.score * sameGroup;
  }
  const matchesOtherWord = candidate.wordWeights.some(
    (weight, wordIndex) => weight > GENERIC_TERM_WEIGHT && best.wordWeights[wordIndex] === 0,
  );
  return best.score * (matchesOtherWord ? otherWord : sharedWords);
}

/** Returns the best hit in each phrase that contains one of `matches`. */
function findHits({phrasesByTerm}: CategoryIndex, matches: TermMatches): Hit[] {
  const hits = new Map<Phrase, Hit>();
  for (const [term, similarity] of matches) {
    const weight = similarity * getTermWeight(term);
    for (const phrase of phrasesByTerm.get(term) ?? []) {
      if (weight > (hits.get(phrase)?.weight ?? 0)) {
        hits.set(phrase, {phrase, weight, isExact: similarity === 1});
      }
    }
  }
  return [...hits.values()];
}

/**
 * Detects a query such as "submarine repair" or a person's name: it has an unknown word, and its
 * other words are generic or only guessed. A guess needs a long word, and no surname beside it.
 */
function isSubjectUnknown(words: string[], hitsPerWord: Hit[][]): boolean {
  const unknownWords = words.filter((_word, wordIndex) => hitsPerWord[wordIndex].length === 0);
  const hasSurname = words.length === 2 && unknownWords.some(hasSurnameEnding);
  const hasSubject = hitsPerWord.some((hits, wordIndex) => {
    const isGuessable = !hasSurname && words[wordIndex].length >= MIN_GUESSABLE_LENGTH;
    return hits.some(
      ({weight, isExact}) => weight > GENERIC_TERM_WEIGHT && (isExact || isGuessable),
    );
  });
  return unknownWords.length > 0 && !hasSubject;
}

/** Returns the share (0–1) of each phrase that the whole query matches. */
function calculateCoverage(hits: Hit[]): Map<Phrase, number> {
  const coverage = new Map<Phrase, number>();
  for (const {phrase, weight} of hits) {
    coverage.set(
      phrase,
      Math.min(1, (coverage.get(phrase) ?? 0) + weight / phrase.totalTermWeight),
    );
  }
  return coverage;
}

/** Returns the indexes of the categories that have a phrase with all the query's words and no other. */
function findExactMatches(hitsPerWord: Hit[][]): Set<number> {
  const exactHits = hitsPerWord
    .flat()
    .filter(hit => hit.isExact && hit.phrase.terms.length === hitsPerWord.length);
  const hitsByPhrase = createMultimap(exactHits, hit => [hit.phrase]);
  return new Set(
    [...hitsByPhrase]
      .filter(([, hits]) => hits.length === hitsPerWord.length)
      .map(([phrase]) => phrase.categoryIndex),
  );
}

/** A score is the sum of the word scores, weighted by IDF, and grows with how much of the query matches. */
function scoreCategories(hitsPerWord: Hit[][], categories: Category[]): Candidate[] {
  const coverage = calculateCoverage(hitsPerWord.flat());
  const exactMatches = findExactMatches(hitsPerWord);
  const candidates = new Map<number, Candidate>();
  for (const [wordIndex, wordHits] of hitsPerWord.entries()) {
    const hitsByCategory = createMultimap(wordHits, hit => [hit.phrase.categoryIndex]);
    const inverseFrequency = Math.log(1 + categories.length / hitsByCategory.size);
    for (const [categoryIndex, hits] of hitsByCategory) {
      const candidate = candidates.get(categoryIndex) ?? {
        category: categories[categoryIndex],
        categoryIndex,
        score: 0,
        wordWeights: hitsPerWord.map(() => 0),
        isExactMatch: exactMatches.has(categoryIndex),
      };
      candidate.score += inverseFrequency * scoreWord(hits, coverage);
      candidate.wordWeights[wordIndex] = Math.max(...hits.map(hit => hit.weight));
      candidates.set(categoryIndex, candidate);
    }
  }
  return Array.from(candidates.values(), candidate => ({
    ...candidate,
    score: candidate.score * Math.sqrt(candidate.wordWeights.reduce((sum, weight) => sum + weight)),
  }));
}

/** Scores one word in one category. A word in many of its phrases is that category's subject. */
function scoreWord(hits: Hit[], coverage: Map<Phrase, number>): number {
  const hitScores = hits.map(
    ({phrase, weight}) =>
      weight * (1 + (coverage.get(phrase) ?? 0) ** 2) * (phrase.isName ? NAME_BOOST : 1),
  );
  return Math.max(...hitScores) * (1 + REPETITION_BOOST * Math.log(hits.length));
}
