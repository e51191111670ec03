import type { filesCommands } from '@domain/files/commands';

import type { Handlers } from '../core/context';

export const filesHandlers: Handlers<typeof filesCommands> = {};
