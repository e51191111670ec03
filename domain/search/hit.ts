export const SEARCH_KINDS = ['manual', 'post', 'course'] as const;
export type SearchKind = (typeof SEARCH_KINDS)[number];

export const ONLY_MANUALS: readonly SearchKind[] = ['manual'];

export const QUERY_MAX = 200;

export interface SearchSection {
  /** Where the record opens to show this section. */
  anchor: string;
  title: string;
  /** Plain text, a paragraph a line. */
  text: string;
}

export interface SearchText {
  title: string;
  /** Those of a long text are parsed as they are asked for. */
  sections: Iterable<SearchSection>;
}

export interface Searchable extends SearchText {
  kind: SearchKind;
  recordId: string;
  sections: SearchSection[];
}

export interface Hit {
  id: string;
  record: Searchable;
  /** For each typed word that the record has, the terms that stand for it there, the closest first. */
  found: string[][];
}

export interface SearchOptions {
  kinds: readonly SearchKind[];
  /** For a sentence, such as a ticket's subject: a record needs only one of its words. */
  loose?: boolean;
}

export const hitId = (kind: SearchKind, recordId: string) => `${kind}/${recordId}`;
