import type { privacyCommands } from '@domain/privacy/commands';

import type { Handlers } from '../core/context';
import { processRequest } from './deletion';
import { fileRequest, rejectRequest, withdrawRequest } from './requests';

export const privacyHandlers: Handlers<typeof privacyCommands> = {
  'privacy.withdraw': (ctx, _, caller) => withdrawRequest(ctx, caller.id),
  'privacy.file': fileRequest,
  'privacy.process': processRequest,
  'privacy.reject': rejectRequest,
};
