import { readFileSync } from 'node:fs';

import { Timestamp } from 'firebase-admin/firestore';
import Papa from 'papaparse';

import { DAY } from '@domain/common/fields';

import { audienceOf, confirmRead, publish } from '../../dev/news';
import { inspect } from './support/inspect';
import { expectOffline, goOffline, goOnline } from './support/network';
import { button, expect, field, LAPTOP, tab, test, text } from './support/test';

const inBerlin = (time) => new Date(time).toLocaleString('sv-SE', { timeZone: 'Europe/Berlin' });

function earlier(value, by) {
  if (value instanceof Timestamp) return Timestamp.fromMillis(value.toMillis() - by);
  if (Array.isArray(value)) return value.map((item) => earlier(item, by));
  if (value?.constructor !== Object) return value;
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, earlier(item, by)]));
}

/** Receipts carry Firestore's own clock, which no test can set, so days pass by dating the records back. */
async function dateBack({ db }, by) {
  for (const name of ['news', 'newsRevisions', 'requiredReads', 'receipts'])
    for (const record of (await db.collection(name).get()).docs)
      await record.ref.set(earlier(record.data(), by));
}

async function expectLocations(page, total, locations) {
  await expect(text(page.getByTestId('progress'), new RegExp(`^${total}$`))).toBeVisible();
  const rows = page.getByRole('button', { name: /: \d+ of \d+ confirmed$/ });
  // The list recycles its rows, so their order is where they stand on the screen.
  const fromTop = (all) =>
    all
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((row) => row.ariaLabel);
  await expect.poll(() => rows.evaluateAll(fromTop)).toEqual(locations.map((row) => `${row} confirmed`));
}

async function exported(page, format) {
  await button(page, 'Export').click();
  const download = page.waitForEvent('download');
  await button(page, format).click();
  const path = await (await download).path();
  await expect(page.getByRole('dialog')).toBeHidden();
  return readFileSync(path, 'utf8');
}

test('a recall is reported exactly: now, as of its first day, and in the export @recall', async ({
  backend,
  device,
}) => {
  const editor = await backend.addPerson({ roles: ['editor', 'admin'] });
  const place = async (name, region) =>
    (await backend.call(editor, 'people.saveLocation', { name, region })).id;
  const [altona, bremen, cologne] = [
    await place('Altona', 'North'),
    await place('Bremen', 'North'),
    await place('Köln', 'West'),
  ];
  const hire = (displayName, locationId) => backend.addPerson({ displayName, locationId });
  const [anna, ben, carla, dirk, emma] = await Promise.all([
    hire('Anna', altona),
    hire('Ben', altona),
    hire('Carla', bremen),
    hire('Dirk', bremen),
    hire('Emma', cologne),
    hire('=Fritz()', cologne),
    hire('Gustav', await place('München', 'South')),
  ]);
  await backend.addCrowd([{ displayName: 'Ida', locationId: altona, status: 'invited', activatedAt: null }]);
  const settled = () => expect.poll(async () => (await backend.db.collection('jobs').get()).size).toBe(0);
  async function run(name, input) {
    await backend.call(editor, name, input);
    await settled();
  }

  const postId = await publish(backend, editor, {
    title: 'Recall: sesame rolls',
    body: 'Remove batch **L-2207** from sale.',
    requiresReceipt: true,
    audience: audienceOf({ locationIds: [altona, bremen, cologne] }),
  });
  const publishedAt = Date.now();
  const firstDay = new Date(publishedAt - 2 * DAY).toISOString().slice(0, 10);
  const path = `/news/${postId}`;
  const [desk, annasPhone, carlasPhone] = await Promise.all([
    device(editor, { path, viewport: LAPTOP }),
    device(anna, { path }),
    device(carla, { path }),
  ]);
  const readers = desk.getByTestId('reader').filter({ visible: true });

  await test.step('the first day: four confirm, and one more without a connection', async () => {
    await button(desk, 'Readers 0/6').click();
    await button(annasPhone, 'Confirm read').click();
    for (const reader of [ben, dirk, emma]) await confirmRead(backend, reader, postId);
    await expect(button(carlasPhone, 'Confirm read')).toBeVisible();
    await goOffline(carlasPhone);
    await expectOffline(carlasPhone);
    await button(carlasPhone, 'Confirm read').click();
    await expectLocations(desk, '4/6', ['Köln: 1 of 2', 'Bremen: 1 of 2', 'Altona: 2 of 2']);
    await settled();
    await dateBack(backend, publishedAt - Date.parse(`${firstDay}T08:00:00Z`));
  });

  await test.step('a correction asks again; one joins, one moves, one is disabled, one is deleted', async () => {
    await run('news.correct', {
      postId,
      revision: 1,
      askAgain: true,
      body: 'Remove batch **L-2270** from sale.',
    });
    await expect(annasPhone.getByRole('insertion')).toHaveText('L-2270');
    await button(annasPhone, 'Confirm read').click();
    await goOnline(carlasPhone);
    await expect
      .poll(async () =>
        (await backend.db.doc(`requiredReads/${postId}_${carla.id}`).get()).get('confirmations'),
      )
      .toHaveProperty('1');

    await confirmRead(backend, await hire('Hanna', bremen), postId, 2);
    await run('people.update', { userId: ben.id, locationId: cologne });
    await run('people.disable', { userId: dirk.id });
    await run('privacy.file', { userId: emma.id });
    await run('privacy.process', { userId: emma.id });
  });

  const table = (csv) =>
    Papa.parse<string[]>(csv.trim()).data.map((row) =>
      row.join().replace(/(\d{4}-\d\d-\d\d) [\d:]{8}/g, (_, day) => (day === firstDay ? 'first' : 'later')),
    );

  await test.step('the report now', async () => {
    await expectLocations(desk, '2/5', ['Köln: 0 of 2', 'Bremen: 1 of 2', 'Altona: 1 of 1']);
    await expect(text(desk, 'No confirmation at all from Köln.')).toBeVisible();
    await tab(desk, 'Invited').click();
    await expect(readers).toHaveText([/IdaAltonaInvited$/]);
    await tab(desk, 'Locations').click();
    await button(desk, 'Bremen: 1 of 2 confirmed').click();
    await expect(readers).toHaveText([/CarlaOutstandingConfirmed version 1 on .*\sAsked for version 2 on /]);
    await button(desk, 'Back').click();

    const csv = await exported(desk, 'Spreadsheet (CSV)');
    expect(csv).toMatch(/^\uFEFF/);
    expect(table(csv)).toEqual([
      'Name,Location,Region,Status,Version asked,Asked from,Asked until,Version confirmed,Confirmed at,All confirmations,As of,Time zone',
      'Carla,Bremen,North,Outstanding,2,later,,,,Version 1: later,later,Europe/Berlin',
      "'=Fritz(),Köln,West,Outstanding,2,later,,,,,later,Europe/Berlin",
      'Ben,Köln,West,Outstanding,2,later,,,,Version 1: first,later,Europe/Berlin',
      'Anna,Altona,North,Confirmed,2,later,,2,later,Version 1: first | Version 2: later,later,Europe/Berlin',
      'Hanna,Bremen,North,Confirmed,2,later,,2,later,Version 2: later,later,Europe/Berlin',
      'Dirk,Bremen,North,No longer asked,2,later,later,,,Version 1: first,later,Europe/Berlin',
      'Former user,Köln,West,No longer asked,2,later,later,,,Version 1: first,later,Europe/Berlin',
      'Ida,Altona,North,Invited, not yet active,,,,,,,later,Europe/Berlin',
    ]);
    for (const receipt of (await backend.db.collection('receipts').get()).docs)
      expect(csv).toContain(
        `Version ${receipt.get('revision')}: ${inBerlin(receipt.get('readAt').toMillis())}`,
      );

    const paper = await desk.context().newPage();
    await paper.setContent(await exported(desk, 'Printable page'));
    await expect(paper.locator('dl')).toContainText('2/5 (40%)');
    await expect(paper.getByRole('article')).toHaveText([/^Version 1 [^]*L-2207/, /^Version 2 [^]*L-2270/]);
    await inspect(paper, 'reports-printed');
    await paper.close();
  });

  await test.step('the report as of the first day', async () => {
    await button(desk, 'As of…').click();
    await field(desk, 'Date').fill(firstDay);
    await inspect(desk, 'reports-as-of');
    await button(desk, 'Show').click();
    await expectLocations(desk, '4/6', ['Köln: 1 of 2', 'Bremen: 1 of 2', 'Altona: 2 of 2']);
    await button(desk, 'Wordings').click();
    await expect(desk.getByRole('dialog')).toContainText('L-2207');
    await expect(desk.getByRole('radio')).toHaveCount(1);
    await button(desk.getByRole('dialog'), 'Close').last().click();
    await button(desk, 'Köln: 1 of 2 confirmed').click();
    await tab(desk, 'Confirmed').click();
    await expect(readers).toHaveText([/Former userConfirmedConfirmed version 1 on /]);
    await button(desk, 'Back').click();

    expect(table(await exported(desk, 'Spreadsheet (CSV)')).slice(1)).toEqual([
      'Carla,Bremen,North,Outstanding,1,first,,,,,first,Europe/Berlin',
      "'=Fritz(),Köln,West,Outstanding,1,first,,,,,first,Europe/Berlin",
      'Anna,Altona,North,Confirmed,1,first,,1,first,Version 1: first,first,Europe/Berlin',
      'Ben,Altona,North,Confirmed,1,first,,1,first,Version 1: first,first,Europe/Berlin',
      'Dirk,Bremen,North,Confirmed,1,first,,1,first,Version 1: first,first,Europe/Berlin',
      'Former user,Köln,West,Confirmed,1,first,,1,first,Version 1: first,first,Europe/Berlin',
    ]);
    await button(desk, 'Back to now').click();
    await expect(desk).toHaveURL(`${path}/readers`);
    await expect(button(desk, 'Remind 3 people')).toBeVisible();
  });
});
