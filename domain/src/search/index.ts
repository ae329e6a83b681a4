export const SEARCH_QUERY_LENGTH = {min: 2, max: 60};
