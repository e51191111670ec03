import type { manualsCommands } from '@domain/manuals/commands';

import type { Handlers } from '../core/context';

export const manualsHandlers: Handlers<typeof manualsCommands> = {};
