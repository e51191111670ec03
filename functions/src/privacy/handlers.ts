import type { privacyCommands } from '@domain/privacy/commands';

import type { Handlers } from '../core/context';

export const privacyHandlers: Handlers<typeof privacyCommands> = {};
