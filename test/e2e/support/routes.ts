import { readdirSync, readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { coldChain } from '../../../dev/sample/course-texts';
import type { Franchise } from '../../../dev/sample/people';
import { freshAddress, nthMail } from '../../support/mailbox';
import { expect } from './test';

/** The names of the app's routes. The navigators cannot be imported outside the app, so this reads their source. */
export function declaredRoutes(): string[] {
  const sources = readdirSync('src/navigation', { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(`src/navigation/${file}`, 'utf8'));
  const names = [...sources.join('').matchAll(/\bname(?:: '|=")([A-Z]\w+)/g)].map(([, name]) => name);
  return [...new Set(names)].filter((name) => name !== 'Tabs').sort();
}

/** An address of every route in the sample franchise, by who opens it. */
export async function addressesIn({ backend, admin, secondMember, colleagues, locations }: Franchise) {
  const find = async (collection, key, value) =>
    (await backend.db.collection(collection).get()).docs.find((record) => record.get(key) === value);
  const post = (await find('news', 'revision', 2)).id;
  const draftPost = (await find('news', 'status', 'draft')).id;
  const group = (await find('conversations', 'title', 'Team Altona')).id;
  const ticket = (await find('tickets', 'status', 'waiting')).id;
  const manual = (await find('manuals', 'version', 2)).get('manualId');
  const draftManual = (await find('manuals', 'status', 'draft')).get('manualId');

  const [invited, forgetful] = [freshAddress(), freshAddress()];
  await backend.call(admin, 'people.invite', {
    email: invited,
    displayName: 'Nora Berg (sample)',
    roles: ['member'],
    locationId: null,
    locale: 'de',
  });
  await backend.db.doc('imports/sample').set({
    actorId: admin.id,
    total: 12,
    added: 9,
    changed: 2,
    skipped: 1,
    createdAt: new Date(),
    finishedAt: new Date(),
  });
  await backend.call(admin, 'privacy.file', { userId: colleagues.at(-1).id });
  await backend.addPerson({ email: forgetful, roles: ['guest'], displayName: 'Otto Falk (sample)' });
  await backend.call(null, 'auth.requestReset', { email: forgetful });
  const linkTo = async (address) => new URL((await nthMail(address)).link).pathname;

  return {
    nobody: {
      SignIn: '/sign-in',
      ForgotPassword: '/forgot-password',
      Invite: await linkTo(invited),
      ResetPassword: await linkTo(forgetful),
    },
    guest: { Home: '/' },
    member: {
      Home: '/',
      Inbox: '/inbox',
      Search: '/search',
      News: '/news',
      Post: `/news/${post}`,
      Chat: '/chat',
      NewChat: '/chat/new',
      NewGroup: '/chat/new-group',
      Conversation: `/chat/${group}`,
      ChatDetails: `/chat/${group}/details`,
      NewTicket: '/tickets/new',
      Knowledge: '/knowledge',
      Manual: `/manuals/${manual}`,
      Course: '/courses/hygiene',
      Lesson: `/courses/hygiene/lessons/${coldChain.id}`,
      FinalTest: '/courses/hygiene/test',
      DailyReview: '/review',
      MyProgress: '/my-progress',
      Profile: '/profile',
      OwnDeletion: '/profile/deletion',
      Unknown: '/nowhere',
    },
    agent: { Tickets: '/tickets', Ticket: `/tickets/${ticket}` },
    editor: {
      ManageNews: '/news/manage',
      NewPost: '/news/new',
      EditPost: `/news/${draftPost}/edit`,
      ReadReport: `/news/${post}/readers`,
      PlaceReaders: `/news/${post}/readers/${locations.hamburg}`,
      Overview: '/overview',
      ManualCategories: '/manuals/categories',
      ManualDrafts: '/manuals/drafts',
      NewManual: '/manuals/new',
      ManualHistory: `/manuals/${manual}/versions`,
      ManualVersion: `/manuals/${draftManual}/versions/1`,
      ManualEditor: `/manuals/${draftManual}/versions/1/edit`,
      ManualImport: '/import-manuals',
      ManageCourses: '/courses',
      CourseBuilder: '/courses/hygiene/edit',
      CoursePreview: '/courses/hygiene/preview',
      CourseReport: '/courses/hygiene/report',
    },
    admin: {
      People: '/people',
      InvitePerson: '/people/invite',
      ImportPeople: '/people/import',
      ImportProgress: '/people/import/sample',
      ManageLocations: '/people/locations',
      Person: `/people/${secondMember.id}`,
      UnsentMail: '/unsent-mail',
      AuditLog: '/audit-log',
      DeletionRequests: '/deletion-requests',
    },
  };
}

/** Follows an address without restarting the app, and waits until the screen has its data. */
export async function visit(page: Page, path: string) {
  await page.evaluate(async (address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
  }, path);
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.locator('[role=progressbar]:not([aria-valuenow]):visible')).toHaveCount(0);
}
