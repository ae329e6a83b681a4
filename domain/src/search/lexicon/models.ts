/** The language-specific data of category search. Each word list is separated by whitespace. */
export interface Lexicon {
  /** Words that say nothing about the service. */
  stopWords: string;
  /** Words that fit many services, and so weigh less than the object of the service. */
  genericWords: string;
  /** Generic words that describe a state, keyed by the action that the state calls for. */
  symptomsByAction: Record<string, string>;
  /** Brands, models and parts, keyed by the subject that they imply. */
  detailsBySubject: Record<string, string>;
  /** Lists of interchangeable words. The first word of a list is the term for all of them. */
  equivalentWords: string[];
  /** Inflectional endings, and those that name the person who provides a service. */
  suffixes: string;
}
