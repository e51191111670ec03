import { Refusal } from '@domain/refusal';
import { IMPORT_LIMITS, LOSS_KINDS, type Loss, type LossKind } from '@domain/word-import/import';

const EXAMPLES = 3;
const EXAMPLE_MAX = 60;

const MARKED_IMAGE = /!\[((?:\\.|[^\]\\])*)\]\(imported-image:(\d+)\)/g;

/** What turns up beside the text while a document is read: its images, and what cannot be carried over. */
export class Findings {
  readonly images: Uint8Array[] = [];
  readonly #losses: Map<LossKind, Loss>;

  constructor(earlier: Loss[] = []) {
    this.#losses = new Map(earlier.map((loss) => [loss.kind, loss]));
  }

  lose(kind: LossKind, { count = 1, example = '' } = {}): void {
    if (count <= 0) return;
    const known = this.#losses.get(kind) ?? { kind, count: 0, examples: [] };
    const shortened = [...example.trim()].slice(0, EXAMPLE_MAX).join('');
    const examples = [...new Set([...known.examples, shortened])].filter(Boolean).slice(0, EXAMPLES);
    this.#losses.set(kind, { kind, count: known.count + count, examples });
  }

  get losses(): Loss[] {
    return LOSS_KINDS.flatMap((kind) => this.#losses.get(kind) ?? []);
  }

  /** Returns the address that marks the image in the text until it is stored. */
  keepImage(bytes: Uint8Array): string {
    if (!this.images.includes(bytes)) this.images.push(bytes);
    if (this.images.length > IMPORT_LIMITS.images)
      throw new Refusal('wordImport.refusals.tooManyImages', { most: IMPORT_LIMITS.images });
    return `imported-image:${this.images.indexOf(bytes)}`;
  }
}

/** The positions in `Findings.images` of the images that a text marks. */
export const markedImages = (body: string) => [
  ...new Set(Array.from(body.matchAll(MARKED_IMAGE), ([, , position]) => Number(position))),
];

/** Gives each marked image its real address. One without an address leaves its description, or a sign of the gap. */
export const placeImages = (body: string, urlOf: (position: number) => string | undefined) =>
  body.replace(MARKED_IMAGE, (_, description: string, position: string) => {
    const url = urlOf(Number(position));
    return url ? `![${description}](${url})` : description || '(…)';
  });
