import type { privacyCommands } from '@domain/privacy/commands';

import type { Handlers } from '../core/context';
import { processRequest } from './deletion';
import { exportOwnData } from './export';
import { fileRequest, rejectRequest, withdrawRequest } from './requests';

export const privacyHandlers: Handlers<typeof privacyCommands> = {
  'privacy.export': (ctx, _, caller) => exportOwnData(ctx, caller),
  'privacy.withdraw': (ctx, _, caller) => withdrawRequest(ctx, caller.id),
  'privacy.file': fileRequest,
  'privacy.process': processRequest,
  'privacy.reject': rejectRequest,
};
