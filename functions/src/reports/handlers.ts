import type { reportsCommands } from '@domain/reports/commands';

import type { Handlers } from '../core/context';

export const reportsHandlers: Handlers<typeof reportsCommands> = {};
