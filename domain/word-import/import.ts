import { z } from 'zod';

import { id, line } from '../common/fields';
import { CATEGORY_NAME_MAX } from '../manuals/category';

export const IMPORT_LIMITS = {
  unzippedMegabytes: 150,
  /** Of Markdown, or of a Word file's XML, which takes up to eighty times its size in memory. */
  textMegabytes: 16,
  chapters: 300,
  images: 1000,
};

/** What an editor decides before an import. */
export const importChoices = z.object({
  /** Whether each top-level heading starts a draft of its own. */
  split: z.boolean(),
  /** The title of the one draft, or the name of the new category. */
  name: line(1, CATEGORY_NAME_MAX),
  /** Where the draft or the new category goes; null is the top of the tree, where only a category can. */
  categoryId: id.nullable(),
});
export type ImportChoices = z.infer<typeof importChoices>;

export const isPlaced = ({ split, categoryId }: ImportChoices) => split || categoryId !== null;

/** `Operations_manual.docx` gives "Operations manual". */
export const nameFromFile = (fileName: string) =>
  fileName
    .replace(/\.\w+$/, '')
    .replaceAll('_', ' ')
    .trim()
    .slice(0, CATEGORY_NAME_MAX);

/** What a manual cannot hold, the gravest first. */
export const LOSS_KINDS = [
  'images',
  'drawings',
  'objects',
  'equations',
  'other',
  'trackedChanges',
  'hiddenText',
  'comments',
  'emptyChapters',
  'html',
  'tableLayout',
  'footnotes',
  'links',
  'headers',
  'contents',
  'frontMatter',
] as const;
export type LossKind = (typeof LOSS_KINDS)[number];

const loss = z.object({ kind: z.enum(LOSS_KINDS), count: z.number(), examples: z.array(z.string()) });
export type Loss = z.infer<typeof loss>;

/** `manualImports/{userId}`: an editor's import, from its start until they decide what becomes of its drafts. */
export const manualImport = z.object({
  id,
  /** The uploaded document. It also tells this import from the editor's next one. */
  fileId: id,
  fileName: z.string(),
  choices: importChoices,
  status: z.enum(['reading', 'writing', 'done', 'failed']),
  /** From 0 to 1. */
  progress: z.number(),
  /** How often work has begun since it last got anywhere. */
  attempts: z.number(),
  /** The category that holds the drafts. */
  categoryId: id,
  drafts: z.array(z.object({ manualId: id, title: z.string() })),
  /** How many of them have been stored. */
  written: z.number(),
  losses: z.array(loss),
  failure: z
    .object({ key: z.string(), params: z.record(z.string(), z.union([z.string(), z.number()])) })
    .nullable(),
});
export type ManualImport = z.infer<typeof manualImport>;

export const isRunning = ({ status }: ManualImport) => status === 'reading' || status === 'writing';
