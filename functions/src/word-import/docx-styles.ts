export const valueOf = (xml: string | undefined, tag: string) =>
  new RegExp(`<w:${tag} w:val="([^"]*)"`).exec(xml ?? '')?.[1];

/** The XML of each `tag` element, by one of its attributes. */
export const elementsBy = (xml: string | undefined, tag: string, attribute: string) =>
  new Map(
    (xml ?? '')
      .split(`<w:${tag} `)
      .slice(1)
      .map((rest) => [
        new RegExp(`w:${attribute}="([^"]*)"`).exec(rest)?.[1] ?? '',
        rest.split(`</w:${tag}>`, 1)[0] ?? '',
      ]),
  );

/** Each style's XML by its id, followed by that of the styles which it is based on. */
export type Styles = Map<string, string[]>;

const GENERATIONS_MAX = 20;

export function readStyles(stylesXml: string): Styles {
  const styles = elementsBy(stylesXml, 'style', 'styleId');
  function lineage(styleId: string | undefined, depth = 0): string[] {
    const xml = styleId && depth < GENERATIONS_MAX && styles.get(styleId);
    return xml ? [xml, ...lineage(valueOf(xml, 'basedOn'), depth + 1)] : [];
  }
  return new Map([...styles.keys()].map((styleId) => [styleId, lineage(styleId)]));
}

/** From 1 to 9 for a heading, and 10 for body text. */
function outlineLevel(styleXml: string): number {
  const outline = valueOf(styleXml, 'outlineLvl');
  return outline ? Number(outline) + 1 : Number(/^heading (\d)$/i.exec(valueOf(styleXml, 'name') ?? '')?.[1]);
}

/**
 * The heading level of each paragraph style that has one. Ids and names differ by language and by company
 * template, but the outline level does not, and a style inherits it.
 */
export function headingLevels(styles: Styles): Map<string, number> {
  return new Map(
    [...styles].flatMap(([styleId, lineage]) => {
      const level = lineage.map(outlineLevel).find(Boolean);
      return level && level <= 9 ? [[styleId, Math.min(level, 6)]] : [];
    }),
  );
}
