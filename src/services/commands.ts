import type { CommandInput, CommandName, CommandResult } from '@domain/commands';

import { callCommand } from '@/api-client/commands';
import { queryClient } from '@/lib/query-client';

import { requireOnline } from './connection';

/** Runs a command that changes something. Listeners see the change by themselves; reports and counts are asked again. */
export async function runCommand<Name extends CommandName>(
  name: Name,
  input: CommandInput<Name>,
  timeout?: number,
): Promise<CommandResult<Name>> {
  requireOnline();
  const result = await callCommand(name, input, timeout);
  void queryClient.invalidateQueries({ queryKey: ['asked'] });
  return result;
}
