import type {Category} from '../catalog/models';
import type {CategoryIndex, Phrase} from './categoryIndex';
import {GENERIC_TERM_WEIGHT, getTermWeight} from './lexicon';
import {createMultimap} from './multimap';
import {parseQuery} from './queryParser';
import {matchTerms, type TermMatches} from './termMatching';

const MAX_RESULT_COUNT = 8;
const MIN_SHARE_OF_BEST_SCORE = 0.4;
const NAME_BOOST = 1.3;
const REPETITION_BOOST = 0.2;

/** The occurrence of one query word in one phrase. */
interface Hit {
  phrase: Phrase;
  weight: number;
}

/** Returns the categories that fit `query`, best first; ties keep the catalogue order. */
export function searchCategories(index: CategoryIndex, query: string): Category[] {
  const words = parseQuery(index, query);
  const hitsPerWord = [...new Set(words)].map(word =>
    findHits(index, matchTerms(index.vocabulary, word, word === words[words.length - 1])),
  );
  if (isSubjectUnknown(hitsPerWord)) {
    return [];
  }
  const scores = scoreCategories(hitsPerWord, index.categories.length);
  const minScore = Math.max(...scores.values()) * MIN_SHARE_OF_BEST_SCORE;
  return Array.from(scores, ([position, score]) => ({position, score}))
    .filter(({score}) => score >= minScore)
    .sort((first, second) => second.score - first.score || first.position - second.position)
    .slice(0, MAX_RESULT_COUNT)
    .map(({position}) => index.categories[position]);
}

/** Returns the best hit in each phrase that contains one of `matches`. */
function findHits({phrasesByTerm}: CategoryIndex, matches: TermMatches): Hit[] {
  const hits = new Map<Phrase, Hit>();
  for (const [term, similarity] of matches) {
    const weight = similarity * getTermWeight(term);
    for (const phrase of phrasesByTerm.get(term) ?? []) {
      if (weight > (hits.get(phrase)?.weight ?? 0)) {
        hits.set(phrase, {phrase, weight});
      }
    }
  }
  return [...hits.values()];
}

/** Detects a query such as "submarine repair", of which only the generic words match. */
function isSubjectUnknown(hitsPerWord: Hit[][]): boolean {
  return (
    hitsPerWord.some(hits => hits.length === 0) &&
    hitsPerWord.flat().every(hit => hit.weight <= GENERIC_TERM_WEIGHT)
  );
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

/** Returns the score at each category position: the sum of its word scores, weighted by IDF. */
function scoreCategories(hitsPerWord: Hit[][], categoryCount: number): Map<number, number> {
  const coverage = calculateCoverage(hitsPerWord.flat());
  const scores = new Map<number, number>();
  for (const wordHits of hitsPerWord) {
    const hitsByCategory = createMultimap(wordHits, hit => [hit.phrase.categoryPosition]);
    const inverseFrequency = Math.log(1 + categoryCount / hitsByCategory.size);
    for (const [position, hits] of hitsByCategory) {
      scores.set(
        position,
        (scores.get(position) ?? 0) + inverseFrequency * scoreWord(hits, coverage),
      );
    }
  }
  return scores;
}

/** Scores one word in one category. A word in many of its phrases is that category's subject. */
function scoreWord(hits: Hit[], coverage: Map<Phrase, number>): number {
  const hitScores = hits.map(
    ({phrase, weight}) =>
      weight * (1 + (coverage.get(phrase) ?? 0) ** 2) * (phrase.isName ? NAME_BOOST : 1),
  );
  return Math.max(...hitScores) * (1 + REPETITION_BOOST * Math.log(hits.length));
}
