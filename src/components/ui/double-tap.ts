const WITHIN = { milliseconds: 400, points: 24 };

interface Tap {
  pageX?: number;
  pageY?: number;
  /** A browser's own count of clicks in a row. */
  detail?: number;
}

let first: { at: number; x: number; y: number } | undefined;

/** Whether this is the second half of a double tap. By then the first half may have put something else under the finger. */
export function isSecondTap({ pageX: x, pageY: y, detail = 2 }: Tap = {}, at = Date.now()): boolean {
  // Keyboards and screen readers press without a place.
  if (!x || !y) return false;
  const second =
    !!first &&
    detail === 2 &&
    at - first.at < WITHIN.milliseconds &&
    Math.hypot(x - first.x, y - first.y) < WITHIN.points;
  first = second ? undefined : { at, x, y };
  return second;
}
