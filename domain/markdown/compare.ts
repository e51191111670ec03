import { diffArrays } from 'diff';

import type { Difference, Piece } from './difference';
import { plainText, sliceWhole } from './text';

const TIME_MAX = 250;
/** Unchanged characters that are kept on each side of a change: enough to place it, on a phone's screen. */
const CONTEXT = 50;
/** These keep a stored difference far below the size of a Firestore document. */
const PIECE_MAX = 5000;
const PIECES_MAX = 600;
export const DIFFERENCE_MAX = 30_000;

const LINES = /[^\n]*\n/g;
/** A number or code such as 4,5 or L-2207 is one word, so that it is shown whole when a digit changes. */
const WORDS = /[\p{L}\p{M}\p{N}]+(?:[.,:/-]\p{N}+)*|[^]/gu;

function compare(before: string, after: string, unit: RegExp, deadline: number): Piece[] {
  const timeout = deadline - Date.now();
  const changes = timeout > 0 && diffArrays(before.match(unit) ?? [], after.match(unit) ?? [], { timeout });
  if (!changes) {
    return [
      { kind: 'removed', text: before },
      { kind: 'added', text: after },
    ];
  }
  return changes.map(({ added, removed, value }) => ({
    kind: added ? 'added' : removed ? 'removed' : 'same',
    text: value.join(''),
  }));
}

/** Joins changes that only a space parts, so that a reworded phrase reads as one old and one new phrase. */
function asPhrases(pieces: Piece[]): Piece[] {
  const joined: Piece[] = [];
  let open: { removed: Piece; added: Piece } | null = null;
  for (const { kind, text } of pieces) {
    if (kind === 'same' && !(open && text === ' ')) {
      open = null;
      joined.push({ kind, text });
      continue;
    }
    if (!open) {
      open = { removed: { kind: 'removed', text: '' }, added: { kind: 'added', text: '' } };
      joined.push(open.removed, open.added);
    }
    if (kind !== 'added') open.removed.text += text;
    if (kind !== 'removed') open.added.text += text;
  }
  return joined.filter(({ text }) => text);
}

function withLittleContext(piece: Piece, at: number, all: Piece[]): Piece[] {
  const sides = Number(at > 0) + Number(at < all.length - 1);
  if (piece.kind !== 'same' || piece.text.length <= (sides + 1) * CONTEXT) return [piece];
  const head: Piece = { kind: 'same', text: sliceWhole(piece.text, 0, CONTEXT).replace(/\s\S*$/, '') };
  const tail: Piece = { kind: 'same', text: sliceWhole(piece.text, -CONTEXT).replace(/^\S*\s/, '') };
  return [...(at > 0 ? [head] : []), { kind: 'skipped', text: '' }, ...(at < all.length - 1 ? [tail] : [])];
}

function bounded(all: Piece[]): Difference {
  let room = DIFFERENCE_MAX;
  const pieces = all
    .slice(0, PIECES_MAX)
    .map(({ kind, text }) => ({
      kind,
      text: text.length > PIECE_MAX ? `${sliceWhole(text, 0, PIECE_MAX)}…\n` : text,
    }))
    .filter(({ text }) => (room -= text.length) >= 0);
  return { pieces, cut: pieces.length < all.length || all.some(({ text }) => text.length > PIECE_MAX) };
}

/**
 * What changed for a reader between two Markdown bodies: by line, then by word within changed lines.
 * Past its time limit the result gets coarser, never wrong: whole passages show as replaced.
 */
export function compareWordings(before: string, after: string): Difference {
  const wording = (body: string) => `${plainText(body, { withAddresses: true })}\n`;
  const [old, current] = [wording(before), wording(after)];
  if (old === current) return { pieces: [], cut: false };

  const deadline = Date.now() + TIME_MAX;
  const pieces = compare(old, current, LINES, deadline).flatMap((piece, at, all) => {
    const next = all[at + 1];
    if (piece.kind === 'removed' && next?.kind === 'added')
      return asPhrases(compare(piece.text, next.text, WORDS, deadline));
    return piece.kind === 'added' && all[at - 1]?.kind === 'removed' ? [] : piece;
  });
  return bounded(pieces.flatMap(withLittleContext));
}
