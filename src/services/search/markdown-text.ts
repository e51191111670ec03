import { splitSections } from '@domain/markdown/sections';
import type { SearchText } from '@domain/search/hit';

/** What the search keeps of a manual or a post. */
export const markdownText = ({ title, body }: { title: string; body: string }): SearchText => ({
  title,
  sections: splitSections(body).map(({ level, parts, ...section }) => section),
});
