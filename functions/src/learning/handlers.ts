import type { learningCommands } from '@domain/learning/commands';

import type { Handlers } from '../core/context';

export const learningHandlers: Handlers<typeof learningCommands> = {};
