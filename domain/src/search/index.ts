export {type CategoryIndex, createCategoryIndex} from './categoryIndex';
export {searchCategories} from './categorySearch';
export {listNameKeys, listNameQueryKeys, matchesNameKeys, matchesNameSpelling} from './nameKeys';
export {createNameIndex, type NameIndex, searchNames} from './nameSearch';
export {normalizeSearchText} from './normalization';
export {SEARCH_QUERY_LENGTH} from './queryParser';
