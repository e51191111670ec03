import type { ticketsCommands } from '@domain/tickets/commands';

import type { Handlers } from '../core/context';

export const ticketsHandlers: Handlers<typeof ticketsCommands> = {};
