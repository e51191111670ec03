import { sectionsOf } from '@domain/markdown/sections';
import type { SearchText } from '@domain/search/hit';

function* plainSections(body: string) {
  for (const { anchor, title, text } of sectionsOf(body)) yield { anchor, title, text };
}

/** What the search keeps of a manual or a post. */
export const markdownText = ({ title, body }: { title: string; body: string }): SearchText => ({
  title,
  sections: plainSections(body),
});
