/** The only import of the search engine, which keeps it out of the code that loads before Home. */
export const loadEngine = () => import('@domain/search/search-index');
