import { strFromU8, strToU8, zipSync } from 'fflate';
import mammoth from 'mammoth';

import { Refusal } from '@domain/refusal';

import { withNumbers } from './docx-numbering';
import { isXml, unpack } from './docx-package';
import { headingLevels, readStyles } from './docx-styles';
import { simplify } from './docx-tree';
import { asShown, noteLosses } from './docx-xml';
import type { Findings } from './findings';
import { htmlToMarkdown } from './html-to-markdown';

const styleMap = [
  'r.Footnote => small',
  "p[style-name='Title'] => p:fresh > strong",
  "p[style-name='Quote'] => blockquote > p:fresh",
  "p[style-name='Intense Quote'] => blockquote > p:fresh",
  "r[style-name='Emphasis'] => em",
];

/** Elements that mammoth reports, and that hold content which no other loss covers. */
const UNREAD_CONTENT = /element was ignored: w:(ruby|subDoc|contentPart|dir|bdo)|w:sym element/;

export async function readDocx(bytes: Uint8Array, findings: Findings): Promise<string> {
  const parts = new Map(Object.entries(unpack(bytes)));
  const pathsLike = (pattern: RegExp) => [...parts.keys()].filter((path) => pattern.test(path));
  const xmlAt = (path = '') => strFromU8(parts.get(path) ?? new Uint8Array());

  const [bodyPath] = pathsLike(/^word\/document\d*\.xml$/);
  if (!bodyPath)
    throw new Refusal(`wordImport.refusals.${pathsLike(/^word\//).length ? 'damaged' : 'wrongType'}`);
  const body = xmlAt(bodyPath);
  const styles = readStyles(xmlAt(pathsLike(/^word\/styles\d*\.xml$/)[0]));
  const numbering = xmlAt(pathsLike(/^word\/numbering\d*\.xml$/)[0]);
  noteLosses(body, pathsLike(/^word\/(header|footer)\d*\.xml$/).map(xmlAt), findings);
  parts.set(bodyPath, strToU8(withNumbers(asShown(body, findings), numbering, styles)));

  // Mammoth gets only what has been measured, with each image's path in place of its bytes.
  const lean = [...parts].map(([path, content]) => [path, isXml(path) ? content : strToU8(path)] as const);
  const { value: html, messages } = await mammoth.convertToHtml(
    { buffer: Buffer.from(zipSync(Object.fromEntries(lean), { level: 0 })) },
    {
      styleMap,
      includeEmbeddedStyleMap: false,
      transformDocument: (document) => simplify(document, headingLevels(styles), findings),
      convertImage: mammoth.images.imgElement(async (image) => ({
        src: `part:${encodeURIComponent((await image.readAsBuffer()).toString())}`,
      })),
    },
  );
  for (const { type, message } of messages) {
    // The only errors that it carries on after are images that are linked instead of embedded, or missing.
    if (type === 'error') findings.lose('images');
    else if (UNREAD_CONTENT.test(message)) findings.lose('other');
  }
  const marked = html.replace(/(<img [^>]*?src=")part:([^"]*)/g, (_, start: string, path: string) => {
    const image = parts.get(decodeURIComponent(path));
    return start + (image ? findings.keepImage(image) : '');
  });
  return htmlToMarkdown(marked, findings);
}
