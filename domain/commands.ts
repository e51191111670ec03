import type { z } from 'zod';

import type { ResultOf } from './common/command';
import { authCommands } from './auth/commands';
import { chatCommands } from './chat/commands';
import { filesCommands } from './files/commands';
import { learningCommands } from './learning/commands';
import { manualsCommands } from './manuals/commands';
import { newsCommands } from './news/commands';
import { peopleCommands } from './people/commands';
import { privacyCommands } from './privacy/commands';
import { reportsCommands } from './reports/commands';
import { ticketsCommands } from './tickets/commands';
import { wordImportCommands } from './word-import/commands';

/** Everything that the app can ask the server to do. */
export const commands = {
  ...authCommands,
  ...chatCommands,
  ...filesCommands,
  ...learningCommands,
  ...manualsCommands,
  ...newsCommands,
  ...peopleCommands,
  ...privacyCommands,
  ...reportsCommands,
  ...ticketsCommands,
  ...wordImportCommands,
};

export type Commands = typeof commands;
export type CommandName = keyof Commands;
export type CommandInput<Name extends CommandName> = z.input<Commands[Name]['input']>;
export type CommandResult<Name extends CommandName> = ResultOf<Commands[Name]>;
