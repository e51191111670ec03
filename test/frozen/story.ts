/** What the member enters without a connection. */
export const TYPED = {
  message: 'The missing rye has just arrived',
  photo: 'sacks.png',
  draft: 'Who can take Saturday',
  ticket: 'No network in the cellar',
  comment: 'The router shows a red light.',
};

const shows = (...texts) => ({ texts });
const withPicture = (...texts) => ({ texts, picture: true });

/**
 * What a later release must find in the frozen data. It is frozen with them, since the sample franchise may change,
 * and names only people's content, since the app's wording may change too.
 */
export async function storyOf({ backend: { db }, member, editor }) {
  const idOf = async (collection, name, value) =>
    (await db.collection(collection).where(name, '==', value).get()).docs[0].id;
  const recall = await idOf('news', 'title', 'Recall: sesame from Nordsaat');
  const team = await idOf('conversations', 'title', 'Team Altona');
  const managers = await idOf('conversations', 'title', 'Store managers');
  const lastReadAt = (await db.doc(`conversations/${managers}`).get()).get('lastMessageAt').toMillis();
  const terminal = await idOf('tickets', 'subject', 'Card terminal keeps losing its connection');
  const invoice = await idOf('tickets', 'subject', 'Flour invoiced twice');
  const [coldChain] = (await idOf('manuals', 'title', 'The cold chain')).split('_');
  const paths = {
    recall: `/news/${recall}`,
    team: `/chat/${team}`,
    unreadChat: `/chat/${managers}`,
    lesson: '/courses/hygiene/lessons/cold',
  };
  const lesson = { userId: member.id, courseId: 'hygiene', lessonId: 'cold' };

  const memberScreens = (typed) => ({
    '/news': shows('Become a partner: open day in Hamburg', 'New allergen cards at every counter'),
    '/news/sample-loaves': withPicture('Spelt and honey', 'Elias Novak'),
    [paths.recall]: shows('L-2211', 'call 112 first'),
    '/chat': shows('Store managers', 'Jonas Weber', 'Sold out by eleven', ...typed('draft')),
    [paths.team]: {
      texts: ['Could I start at 7 on Tuesday?', 'two sacks of rye short', 'Deniz Aydın', ...typed('message')],
      picture: typed('photo').length > 0,
    },
    '/tickets': shows('Card terminal keeps losing its connection', ...typed('ticket')),
    [`/tickets/${terminal}`]: shows('every third payment fails', 'Which error code does the display show'),
    '/knowledge': shows('Running the shop', 'Food safety'),
    [`/manuals/${coldChain}`]: withPicture('Keep the door shut.', 'at opening and at closing'),
    '/courses/hygiene': shows('before their first shift', 'Clean hands'),
    '/courses/first-day': shows('One short film', 'Washing hands'),
    '/courses/coffee/lessons/milk': shows('How hot is milk for a cappuccino?'),
    '/search': { search: 'spelt', texts: ['Three new loaves join the range'] },
    '/inbox': shows('Window posters arrived in the wrong size'),
    '/profile': withPicture(member.email, 'Hamburg Altona'),
  });

  return {
    paths,
    seenBefore: memberScreens(() => []),
    expected: {
      memberId: member.id,
      memberScreens: memberScreens((name) => [TYPED[name]]),
      unsent: {
        [`conversations/${team}/messages`]: { senderId: member.id, text: TYPED.message },
        files: { uploaderId: member.id, 'scope.parentId': team },
        chatReads: { userId: member.id, conversationId: managers, lastReadAt },
        tickets: { creatorId: member.id, subject: TYPED.ticket, pending: false },
        comments: { authorId: member.id, text: TYPED.comment, pending: false },
        receipts: { userId: member.id, postId: recall, revision: 2 },
        progress: { ...lesson, knownCardIds: ['coldc1'] },
        reviews: { ...lesson, lastCardId: 'coldc1' },
      },
      video: '/courses/first-day/lessons/film',
      officeId: editor.id,
      officeScreens: {
        '/news/manage': shows('Results of the customer survey'),
        '/news/manage?status=scheduled': shows('Opening hours over the holidays'),
        [`${paths.recall}/readers`]: shows('Bremen Viertel', 'München Sendling'),
        '/tickets': shows('Cold counter does not get below 9 °C', 'Label printer cuts off the allergens'),
        [`/tickets/${invoice}`]: shows('Invoices 20418 and 20431', 'one credit note covering both'),
        '/manuals/drafts': shows('The terrace season'),
        [`/manuals/${coldChain}/versions/1`]: withPicture('every morning'),
        '/import-manuals': shows('Fire drill', 'Lost keys'),
        '/courses': shows('When a guest complains', 'Coffee basics'),
        '/courses/hygiene/report': shows('What may touch a roll after you have taken cash?'),
        '/people': shows('Ada Brandt', 'Theresa Groß'),
        '/deletion-requests': shows('Gustav Petersen'),
        '/audit-log': shows('Astrid Lindner'),
      },
    },
  };
}
