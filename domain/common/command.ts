import type { z } from 'zod';

import type { Access } from '../people/roles';

/** Who may call a command. `anyone` includes the signed-out. */
export type CommandAccess = Access | 'anyone' | 'invited';

export interface Command<
  A extends CommandAccess = CommandAccess,
  I extends z.ZodType = z.ZodType,
  R = unknown,
> {
  access: A;
  input: I;
  /** Never set: it carries the result's type from the handler to the app. */
  result?: { type: R };
}

/** Declares a command: `command('admin', input).returns<{ id: string }>()`. */
export function command<A extends CommandAccess, I extends z.ZodType>(access: A, input: I) {
  return { returns: <R = void>(): Command<A, I, R> => ({ access, input }) };
}

export type ResultOf<C extends Command> = NonNullable<C['result']>['type'];

export type CommonRefusal =
  'signedOut' | 'staleToken' | 'forbidden' | 'invalidInput' | 'notFound' | 'tooOften';
