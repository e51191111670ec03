import { z } from 'zod';

import { command } from '../common/command';
import { id } from '../common/fields';
import { TICKET_STATUSES } from './moves';

const step = z.object({
  ticketId: id,
  /** Makes a repeated call harmless. A comment sent under the same id shares the move's notification. */
  clientId: z.uuid(),
  /** The ticket as the caller saw it. If it has moved on since, the call is refused. */
  seen: z.object({ status: z.enum(TICKET_STATUSES), assigneeId: id.nullable() }),
});
export type Step = z.infer<typeof step>;

export const ticketsCommands = {
  'tickets.assign': command('agent', step.extend({ assigneeId: id })).returns(),
  'tickets.ask': command('agent', step).returns(),
  'tickets.resolve': command('agent', step).returns(),
  'tickets.reopen': command('staff', step).returns(),
};

export type TicketsRefusal = 'overtaken' | 'closed' | 'illegalMove' | 'notAnAgent';
