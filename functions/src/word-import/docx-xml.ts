import type { LossKind } from '@domain/word-import/import';

import type { Findings } from './findings';

// Mammoth passes over some of what Word writes, mostly without a word. These functions look at the XML before it does.

const count = (xml: string, pattern: RegExp) => xml.match(pattern)?.length ?? 0;

const signs: [LossKind, RegExp][] = [
  ['drawings', /<a:graphicData[^>]* uri="[^"]*\/(chart|chartex|diagram|wordprocessing(Group|Canvas))"/g],
  ['objects', /<(o:OLEObject|w:altChunk)\b/g],
  ['equations', /<m:oMath[ >]/g],
  ['comments', /<w:commentReference\b/g],
  ['trackedChanges', /<w:(ins|del|moveTo) /g],
];

export function noteLosses(bodyXml: string, marginsXml: string[], findings: Findings): void {
  for (const [kind, sign] of signs) findings.lose(kind, { count: count(bodyXml, sign) });
  findings.lose('drawings', {
    count: count(bodyXml, /\/wordprocessingShape">/g) - count(bodyXml, /<wps:txbx\b/g),
  });
  findings.lose('headers', { count: marginsXml.filter((xml) => /<w:(t|drawing)[ >]/.test(xml)).length });
}

function withoutHiddenText(xml: string, findings: Findings): string {
  return xml.replace(/<w:r(?: [^>]*)?><w:rPr>(?:(?!<w:r[ >]).)*?<\/w:r>/gs, (run) => {
    if (!/<w:vanish(?: w:val="(?:1|true|on)")?\s*\/>/.test(run) || !/<w:t[ >]/.test(run)) return run;
    findings.lose('hiddenText');
    return '';
  });
}

/** The document as its readers see it. */
export function asShown(bodyXml: string, findings: Findings): string {
  const current = bodyXml
    .replace(/<w:([pr]PrChange) (?:(?!<w:\1 ).)*?<\/w:\1>/gs, '')
    // A text box is stored twice, and mammoth reads the second form.
    .replace(/<mc:Choice (?:(?!<mc:Choice ).)*?<\/mc:Choice>/gs, '')
    // Mammoth would drop the text of a simple field, such as the number in a caption.
    .replace(/<\/?w:fldSimple\b[^>]*>/g, '');
  return withoutHiddenText(current, findings);
}
