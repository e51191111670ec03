import type { Context } from './context';
import { runEach } from './jobs';

/** Does all the timed work that is due at `ctx.now()`. */
export function sweep(ctx: Context): Promise<void> {
  return runEach(
    ctx.areas.flatMap((area) => area.sweeps ?? []),
    (run) => run(ctx),
  );
}
