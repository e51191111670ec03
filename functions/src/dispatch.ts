import { z } from 'zod';

import { commands, type CommandName } from '@domain/commands';
import type { Command } from '@domain/common/command';
import type { User } from '@domain/people/user';

import { handlers } from './areas';
import { requireCaller, type Token } from './core/caller';
import type { Context } from './core/context';
import { accept } from './core/input';

const envelope = z.object({
  name: z.custom<CommandName>(
    (name) => typeof name === 'string' && Object.hasOwn(commands, name),
    'Unknown command',
  ),
  input: z.unknown(),
});

type Handler = (ctx: Context, input: unknown, caller: User | null) => Promise<unknown>;

/** The one door for commands: checks the caller, then the input, then runs the handler. */
export async function dispatch(ctx: Context, request: unknown, token: Token | undefined): Promise<unknown> {
  const { name, input } = accept(envelope, request);
  const command: Command = commands[name];
  const caller = command.access === 'anyone' ? null : await requireCaller(ctx, token, command.access);
  // The table's types pair each handler with its input; a name known only at run time loses that pairing.
  return (handlers[name] as Handler)(ctx, accept(command.input, input), caller);
}
