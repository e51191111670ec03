import { TITLE_MAX } from '@domain/common/fields';
import { parser } from '@domain/markdown/parser';
import { splitSections, type Section } from '@domain/markdown/sections';
import { sliceWhole } from '@domain/markdown/text';
import { Refusal } from '@domain/refusal';
import { IMPORT_LIMITS } from '@domain/word-import/import';

import { markedImages, type Findings } from './findings';

export interface Chapter {
  title: string;
  body: string;
}

/** The highest level of heading. One that stands alone above all the others is the document's title. */
function chapterLevel(sections: Section[]): number {
  const [first, ...others] = sections.map(({ level }) => level).filter(Boolean);
  if (!first) throw new Refusal('wordImport.refusals.noHeadings');
  return others.length > 0 ? Math.min(...new Set(others)) : first;
}

const sourceOf = (sections: Section[]) =>
  sections.flatMap(({ parts }) => parts.map((part) => part.trimEnd())).join('\n\n');

function withoutHeading(source: string, findings: Findings): string {
  const [from, to] = parser.parse(source, {}).find(({ type }) => type === 'heading_open')?.map ?? [0, 0];
  const lines = source.split('\n');
  findings.lose('images', { count: markedImages(lines.splice(from, to - from).join()).length });
  return lines.join('\n');
}

/** Cuts a document at its top-level headings. What stands before the first becomes a chapter under the document's name. */
export function splitChapters(markdown: string, name: string, findings: Findings): Chapter[] {
  const sections = splitSections(markdown);
  const level = chapterLevel(sections);
  const starts = sections.flatMap((section, index) => (index === 0 || section.level <= level ? index : []));
  if (starts.length > IMPORT_LIMITS.chapters)
    throw new Refusal('wordImport.refusals.tooManyChapters', { most: IMPORT_LIMITS.chapters });

  return starts.flatMap((start, index) => {
    const own = sections.slice(start, starts[index + 1]);
    const heading = own[0]?.level ? own[0] : null;
    const title = sliceWhole(heading?.title.replace(/\s+/g, ' ') || name, 0, TITLE_MAX);
    const source = heading ? withoutHeading(sourceOf(own), findings) : sourceOf(own);
    const body = source.replace(/^\s*\n/, '').trimEnd();
    if (body) return { title, body };
    findings.lose('emptyChapters', { example: title });
    return [];
  });
}
