import type { newsCommands } from '@domain/news/commands';

import type { Handlers } from '../core/context';

export const newsHandlers: Handlers<typeof newsCommands> = {};
