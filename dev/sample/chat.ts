import { randomUUID } from 'node:crypto';

import { chatReadId } from '@domain/chat/conversation';
import { MINUTE } from '@domain/common/fields';
import type { User } from '@domain/people/user';
import { stamp } from '@server/core/documents';

import { storeMessages } from '../chat-messages';
import type { Franchise } from './people';

type Line = [minutesAgo: number, sender: User, text: string];

/** Everyone has read what is older than this. */
const READ_UNTIL = 60;

export async function addChat({
  backend,
  member,
  secondMember,
  editor,
  agent,
  admin,
  colleagues,
}: Franchise) {
  const [deniz, greta] = colleagues;
  if (!deniz || !greta) throw new Error('The sample chats need two colleagues');
  const ago = (minutes: number) => backend.ctx.now() - minutes * MINUTE;

  async function fill(conversationId: string, people: User[], lines: Line[]) {
    const messages = lines.map(([minutes, { id }, text]) => ({ senderId: id, text, at: ago(minutes) }));
    await storeMessages(backend, conversationId, messages);
    for (const { id: userId } of people) {
      await backend.db
        .doc(`chatReads/${chatReadId(conversationId, userId)}`)
        .set({ conversationId, userId, lastReadAt: stamp(ago(READ_UNTIL)) });
    }
  }

  async function direct(one: User, other: User, lines: Line[]) {
    const { conversationId } = await backend.call(one, 'chat.openDirect', { userId: other.id });
    await fill(conversationId, [one, other], lines);
  }

  async function group(title: string, owner: User, others: User[], lines: Line[]) {
    const conversationId = randomUUID();
    await backend.call(owner, 'chat.createGroup', {
      conversationId,
      title,
      memberIds: others.map(({ id }) => id),
    });
    await fill(conversationId, [owner, ...others], lines);
  }

  await group(
    'Team Altona',
    member,
    [deniz, greta],
    [
      [
        1510,
        member,
        'Next week’s rota is on the board in the back room. Tell me by Friday if you need a swap.',
      ],
      [1490, greta, 'Could I start at 7 on Tuesday? The nursery opens late.'],
      [1488, member, 'Yes, I’ll open up myself.'],
      [34, deniz, 'The flour delivery is two sacks of rye short.'],
      [33, deniz, 'I noted it on the delivery slip and the driver signed.'],
    ],
  );
  await group(
    'Store managers',
    editor,
    [member, secondMember, agent, admin],
    [
      [2900, editor, 'The window posters for the spring range are ready: https://example.com/spring-posters'],
      [2840, secondMember, 'Thanks! Do they come in A1 as well?'],
      [2835, editor, 'They do. The printer ships on Monday.'],
      [50, agent, 'The tills get an update tonight at 22:00. Please leave them switched on.'],
    ],
  );
  await direct(member, secondMember, [
    [190, secondMember, 'How long do you proof the cardamom buns in winter? Ours come out flat.'],
    [184, member, '75 minutes at 28 °C, and we warm the milk first.'],
    [12, secondMember, 'That did it. Sold out by eleven 🎉'],
  ]);
}
