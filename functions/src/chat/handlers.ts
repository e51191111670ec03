import type { chatCommands } from '@domain/chat/commands';

import type { Handlers } from '../core/context';

export const chatHandlers: Handlers<typeof chatCommands> = {};
