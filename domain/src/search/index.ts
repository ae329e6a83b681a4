export {type CategoryIndex, createCategoryIndex} from './categoryIndex';
export {searchCategories} from './categorySearch';
export * from './interpretQuery';
export {listNameKeys, listNameQueryKeys, matchesNameKeys} from './nameKeys';
export {rankNameMatches} from './nameRanking';
export {createNameIndex, type NameIndex, searchNames} from './nameSearch';
export {normalizeSearchText} from './normalization';
export {SEARCH_QUERY_LENGTH, hasCatalogWord} from './queryParser';
export {EMERGENCY_NUMBERS, type SafetyTopic} from './safetyTopics';
