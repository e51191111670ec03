import { button, expect, field } from './test';

export const messages = (page) => page.getByTestId('message').filter({ visible: true });
export const clocks = (page) => messages(page).getByRole('img', { name: 'Waiting to be sent' });
export const chatRow = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });

export async function say(page, content) {
  await field(page, 'Message').fill(content);
  await field(page, 'Message').press('Enter');
  await expect(messages(page).filter({ hasText: content })).toBeVisible();
}

/** The first line of each message, in the order in which a screen reader meets them. */
export const shownTexts = async (page) =>
  (await messages(page).allInnerTexts()).map((row) => row.split('\n')[0]);

export async function deleteFromMenu(page) {
  await button(page, 'Delete message').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Mia and Jonas with a direct chat. */
export async function addPair(backend) {
  const mia = await backend.addPerson({ displayName: 'Mia Keller' });
  const jonas = await backend.addPerson({ displayName: 'Jonas Müller' });
  const { conversationId } = await backend.call(mia, 'chat.openDirect', { userId: jonas.id });
  const stored = async () =>
    (await backend.db.collection(`conversations/${conversationId}/messages`).orderBy('createdAt').get()).docs;
  return { mia, jonas, conversationId, path: `/chat/${conversationId}`, stored };
}
