import type { Commands } from '@domain/commands';

import { allowancesArea } from './core/allowance';
import type { Area, Handlers } from './core/context';
import { jobsArea } from './core/jobs';
import { mailArea } from './mail/delivery';
import { notificationsArea } from './notifications/area';
import { authArea } from './auth/area';
import { authHandlers } from './auth/handlers';
import { chatArea } from './chat/area';
import { chatHandlers } from './chat/handlers';
import { filesArea } from './files/area';
import { filesHandlers } from './files/handlers';
import { learningArea } from './learning/area';
import { learningHandlers } from './learning/handlers';
import { manualsArea } from './manuals/area';
import { manualsHandlers } from './manuals/handlers';
import { newsArea } from './news/area';
import { newsHandlers } from './news/handlers';
import { peopleArea } from './people/area';
import { peopleHandlers } from './people/handlers';
import { privacyArea } from './privacy/area';
import { privacyHandlers } from './privacy/handlers';
import { reportsArea } from './reports/area';
import { reportsHandlers } from './reports/handlers';
import { ticketsArea } from './tickets/area';
import { ticketsHandlers } from './tickets/handlers';
import { wordImportArea } from './word-import/area';
import { wordImportHandlers } from './word-import/handlers';

export const handlers: Handlers<Commands> = {
  ...authHandlers,
  ...chatHandlers,
  ...filesHandlers,
  ...learningHandlers,
  ...manualsHandlers,
  ...newsHandlers,
  ...peopleHandlers,
  ...privacyHandlers,
  ...reportsHandlers,
  ...ticketsHandlers,
  ...wordImportHandlers,
};

/** Sweeps run in this order. Jobs and mail come last, so that they pick up what the others queued. */
export const areas: Area[] = [
  authArea,
  chatArea,
  filesArea,
  learningArea,
  manualsArea,
  newsArea,
  peopleArea,
  privacyArea,
  reportsArea,
  ticketsArea,
  wordImportArea,
  notificationsArea,
  allowancesArea,
  jobsArea,
  mailArea,
];
