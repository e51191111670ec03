import type { Context } from './context';
import { runStaggered } from './stagger';

const LANES = ['punctual', 'sweeps'] as const;

/** Does the timed work that is due at `ctx.now()`. */
export function sweep(ctx: Context, lanes: readonly (typeof LANES)[number][] = LANES): Promise<void> {
  return runStaggered(
    lanes.flatMap((lane) => ctx.areas.flatMap((area) => area[lane] ?? [])),
    (run) => run(ctx),
  );
}
