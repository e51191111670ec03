import { BODY_MAX } from '@domain/common/fields';
import { Refusal } from '@domain/refusal';
import type { ImportChoices } from '@domain/word-import/import';

import { splitChapters, type Chapter } from './chapters';
import { Findings, placeImages } from './findings';
import { readDocx } from './read-docx';
import { readMarkdown } from './read-markdown';

const ZIP = Buffer.from('PK\x03\x04');

/** The container of Word 97's files, in which Word still wraps a .docx that has a password. */
const COMPOUND_FILE = Buffer.from('d0cf11e0a1b11ae1', 'hex');

/** At least as long as a stored image's address. */
const ROOM_FOR_URL = 'x'.repeat(32);

async function read(bytes: Buffer, fileName: string, findings: Findings): Promise<string> {
  const startsWith = (signature: Buffer) => signature.equals(bytes.subarray(0, signature.length));
  const hasStream = (name: string) =>
    startsWith(COMPOUND_FILE) && bytes.includes(Buffer.from(name, 'utf16le'));

  if (hasStream('EncryptedPackage')) throw new Refusal('wordImport.refusals.encrypted');
  if (hasStream('WordDocument')) throw new Refusal('wordImport.refusals.oldWord');
  if (startsWith(ZIP)) {
    // Reading touches nothing but the file, so whatever goes wrong is down to it.
    return readDocx(bytes, findings).catch((error: unknown) =>
      Promise.reject(error instanceof Refusal ? error : new Refusal('wordImport.refusals.damaged')),
    );
  }
  if (/\.(md|markdown)$/i.test(fileName)) return readMarkdown(bytes, findings);
  throw new Refusal('wordImport.refusals.wrongType');
}

export interface Converted {
  chapters: Chapter[];
  findings: Findings;
}

/** Turns a .docx or .md file into the texts of its drafts, always the same ones, or refuses it with the cause. */
export async function convert(
  bytes: Buffer,
  fileName: string,
  { split, name }: Pick<ImportChoices, 'split' | 'name'>,
): Promise<Converted> {
  const findings = new Findings();
  const body = (await read(bytes, fileName, findings)).replace(/^\s*\n/, '').trimEnd();
  const chapters = !body ? [] : split ? splitChapters(body, name, findings) : [{ title: name, body }];
  if (chapters.length === 0) throw new Refusal('wordImport.refusals.empty');

  const { title } = chapters.find((one) => placeImages(one.body, () => ROOM_FOR_URL).length > BODY_MAX) ?? {};
  if (title)
    throw new Refusal(`wordImport.refusals.${split ? 'chapterTooLong' : 'tooLongForOne'}`, {
      title,
      most: BODY_MAX,
    });
  return { chapters, findings };
}
