import type { LossKind } from '@domain/word-import/import';

import type { Findings } from './findings';

// Mammoth passes over some of what Word writes, mostly without a word. These functions look at the XML before it does.

/** Starts the name of the bookmark that carries a list item's number. */
export const STEP_MARK = '_step';

const valueOf = (xml: string, tag: string) => new RegExp(`<w:${tag} w:val="([^"]*)"`).exec(xml)?.[1];
const count = (xml: string, pattern: RegExp) => xml.match(pattern)?.length ?? 0;

/**
 * The heading level of each paragraph style that has one. Ids and names differ by language and by company
 * template, but the outline level does not, and a style inherits it.
 */
export function headingLevels(stylesXml: string): Map<string, number> {
  const styles = new Map(
    stylesXml.split('<w:style ').map((xml) => [/w:styleId="([^"]*)"/.exec(xml)?.[1] ?? '', xml]),
  );
  function levelOf(styleId: string | undefined, depth = 0): number | undefined {
    const xml = styleId && depth < 20 && styles.get(styleId);
    if (!xml) return undefined;
    const outline = valueOf(xml, 'outlineLvl');
    if (outline) return Number(outline) < 9 ? Number(outline) + 1 : undefined;
    const builtIn = /^heading (\d)$/i.exec(valueOf(xml, 'name') ?? '');
    return builtIn ? Number(builtIn[1]) : levelOf(valueOf(xml, 'basedOn'), depth + 1);
  }
  return new Map(
    [...styles.keys()].flatMap((styleId) => {
      const level = levelOf(styleId);
      return level ? [[styleId, Math.min(level, 6)]] : [];
    }),
  );
}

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

/** A numbered list goes on counting after a picture or a note between two steps, where mammoth would start again at 1. */
function withStepNumbers(xml: string): string {
  const counted = new Map<string, number>();
  return xml.replace(/<w:pPr>(?:(?!<w:pPr>).)*?<\/w:pPr>/gs, (properties) => {
    const list = valueOf(properties, 'numId');
    if (!list || valueOf(properties, 'ilvl') !== '0') return properties;
    counted.set(list, (counted.get(list) ?? 0) + 1);
    return `${properties}<w:bookmarkStart w:name="${STEP_MARK}${counted.get(list)}"/>`;
  });
}

/** The document as its readers see it. */
export function asShown(bodyXml: string, findings: Findings): string {
  const current = bodyXml
    .replace(/<w:([pr]PrChange) (?:(?!<w:\1 ).)*?<\/w:\1>/gs, '')
    // Mammoth would drop the text of a simple field, such as the number in a caption.
    .replace(/<\/?w:fldSimple\b[^>]*>/g, '');
  return withStepNumbers(withoutHiddenText(current, findings));
}
