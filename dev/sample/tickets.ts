import type { User } from '@domain/people/user';
import { ticketDetails, type TicketDetails } from '@domain/tickets/ticket';
import { closeResolved } from '@server/tickets/housekeeping';

import { ticketDesk } from '../ticket-desk';
import type { Franchise } from './people';

type Turn = ['assign' | 'ask' | 'resolve'] | ['reply' | 'note' | 'answer', string];

interface Story extends TicketDetails {
  daysAgo: number;
  /** Who raised it: the member, the second member, then their colleagues. */
  by: number;
  turns?: Turn[];
}

const stories: Story[] = [
  {
    daysAgo: 30,
    by: 0,
    category: 'other',
    priority: 'low',
    subject: 'Three more aprons in size M',
    description: 'We have two new colleagues starting next month.',
    turns: [['reply', 'They come with Thursday’s delivery.'], ['resolve']],
  },
  {
    daysAgo: 6,
    by: 0,
    category: 'marketing',
    priority: 'normal',
    subject: 'Window posters arrived in the wrong size',
    description: 'We got A2, but our frames take A1.',
    turns: [['assign'], ['reply', 'Sorry about that. The printer is sending A1 today.'], ['resolve']],
  },
  {
    daysAgo: 4,
    by: 1,
    category: 'finance',
    priority: 'normal',
    subject: 'Flour invoiced twice',
    description: 'Invoices 20418 and 20431 both list the same delivery of rye flour.',
    turns: [
      ['assign'],
      ['reply', 'Thank you. We are checking this with the mill.'],
      ['note', 'Bremen reported the same last month. Ask the mill for one credit note covering both.'],
    ],
  },
  {
    daysAgo: 3,
    by: 6,
    category: 'medical',
    priority: 'normal',
    subject: 'Burn dressings in the first-aid kit have expired',
    description: 'Do we reorder through head office or buy them locally?',
  },
  {
    daysAgo: 2,
    by: 4,
    category: 'it',
    priority: 'normal',
    subject: 'Label printer cuts off the allergens',
    description: 'The last line is missing on the small sandwich labels.',
    turns: [['ask'], ['reply', 'Which roll is in the printer?'], ['answer', 'The 58 × 40 mm one.']],
  },
  {
    daysAgo: 1,
    by: 0,
    category: 'it',
    priority: 'high',
    subject: 'Card terminal keeps losing its connection',
    description:
      'Since this morning about every third payment fails at the front till. Restarting did not help.',
    turns: [['assign'], ['ask'], ['reply', 'Which error code does the display show when a payment fails?']],
  },
  {
    daysAgo: 0.1,
    by: 8,
    category: 'other',
    priority: 'high',
    subject: 'Cold counter does not get below 9 °C',
    description: 'We have moved the cream cakes to the cold room for now.',
  },
];

export async function addTickets({ backend, daysAgo, agent, member, secondMember, colleagues }: Franchise) {
  const desk = ticketDesk(backend);

  function play(ticketId: string, creator: User, turn: Turn) {
    if (turn.length === 2)
      return desk.comment(turn[0] === 'answer' ? creator : agent, ticketId, turn[1], {
        internal: turn[0] === 'note',
      });
    return turn[0] === 'assign' ? desk.assign(agent, ticketId) : desk.move(agent, turn[0], ticketId);
  }

  for (const story of stories) {
    const creator = [member, secondMember, ...colleagues][story.by] ?? member;
    daysAgo(story.daysAgo);
    const ticketId = await desk.raise(creator, ticketDetails.parse(story));
    for (const [index, turn] of (story.turns ?? []).entries()) {
      daysAgo(story.daysAgo - (index + 1) * 0.02);
      await play(ticketId, creator, turn);
    }
  }
  daysAgo(15);
  await closeResolved(backend.ctx).then(desk.settle);
}
