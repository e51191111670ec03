import { DAY } from '../common/fields';
import type { User } from '../people/user';

export const TICKET_STATUSES = ['open', 'in_progress', 'waiting', 'resolved', 'closed'] as const;
export type TicketStatus = (typeof TICKET_STATUSES)[number];

export const UNRESOLVED: readonly TicketStatus[] = ['open', 'in_progress', 'waiting'];

export const MOVES = ['assign', 'ask', 'answer', 'resolve', 'reopen', 'close', 'unassign'] as const;
export type Move = (typeof MOVES)[number];

export const REOPEN_DAYS = 14;

/** The part that someone plays on a ticket. An agent who raised it plays two. */
export type Party = 'creator' | 'agent' | 'system';

/** Who makes each move, and where it leads from each status that allows it. */
const machine: Record<Move, { by: Party; leads: Partial<Record<TicketStatus, TicketStatus>> }> = {
  assign: { by: 'agent', leads: { open: 'in_progress', in_progress: 'in_progress', waiting: 'waiting' } },
  ask: { by: 'agent', leads: { open: 'waiting', in_progress: 'waiting', waiting: 'waiting' } },
  answer: { by: 'creator', leads: { waiting: 'in_progress' } },
  resolve: { by: 'agent', leads: { open: 'resolved', in_progress: 'resolved', waiting: 'resolved' } },
  reopen: { by: 'creator', leads: { resolved: 'open' } },
  close: { by: 'system', leads: { resolved: 'closed' } },
  unassign: {
    by: 'system',
    leads: { open: 'open', in_progress: 'in_progress', waiting: 'waiting', resolved: 'resolved' },
  },
};

export interface Standing {
  status: TicketStatus;
  assigneeId: string | null;
  resolvedAt: number | null;
}

export function partiesOf(person: Pick<User, 'id' | 'roles'>, ticket: { creatorId: string }): Party[] {
  const parties: Party[] = person.roles.includes('agent') ? ['agent'] : [];
  return person.id === ticket.creatorId ? ['creator', ...parties] : parties;
}

export const canBeAssigned = ({ status, roles }: Pick<User, 'status' | 'roles'>) =>
  status === 'active' && roles.includes('agent');

/** Internal notes are for agents, but never for the one who raised the ticket. */
export const seesNotes = (parties: Party[]) => parties.includes('agent') && !parties.includes('creator');

/** The moment at which a resolved ticket closes. */
export const closesAt = (resolvedAt: number) => resolvedAt + REOPEN_DAYS * DAY;

/** Whether a ticket is closed, or would be if the sweep were on time. */
export const hasClosed = ({ status, resolvedAt }: Standing, now: number) =>
  status === 'closed' || (status === 'resolved' && resolvedAt !== null && closesAt(resolvedAt) <= now);

/** Whether the status allows these parties the move. The app offers moves by this alone, since its clock may be off. */
export const isOffered = (status: TicketStatus, move: Move, parties: Party[]) =>
  parties.includes(machine[move].by) && status in machine[move].leads;

interface Attempt {
  move: Move;
  parties: Party[];
  now: number;
  /** The agent whom `assign` names. Whoever asks or resolves also takes on a ticket that has nobody. */
  agentId?: string;
}

/** Where a ticket stands after a move, or null if the move is not legal. */
export function applyMove(ticket: Standing, { move, parties, now, agentId }: Attempt): Standing | null {
  const status = machine[move].leads[ticket.status];
  if (!status || !isOffered(ticket.status, move, parties)) return null;
  if (hasClosed(ticket, now) !== (move === 'close')) return null;

  const kept = move === 'assign' || move === 'unassign' ? null : ticket.assigneeId;
  return {
    status,
    assigneeId: kept ?? (machine[move].by === 'agent' ? (agentId ?? null) : null),
    resolvedAt: move === 'resolve' ? now : move === 'reopen' ? null : ticket.resolvedAt,
  };
}

/** Who must act next. */
export function turnOf({ status, assigneeId }: Standing): 'creator' | 'assignee' | 'anyAgent' | 'nobody' {
  if (!UNRESOLVED.includes(status)) return 'nobody';
  if (status === 'waiting') return 'creator';
  return assigneeId ? 'assignee' : 'anyAgent';
}
