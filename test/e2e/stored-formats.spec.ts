import { isDeepStrictEqual } from 'node:util';

import { SAMPLE_PASSWORD } from '../../dev/backend';
import { replaceStorage, unsentKinds } from '../frozen/device';
import { importDocuments } from '../frozen/firestore';
import { frozenVersions, readVersion } from '../frozen/folder';
import { darkTheme, expectScreens, follow } from '../frozen/screens';
import { expectOffline, goOffline, goOnline } from './support/network';
import { expect, LAPTOP, tab, test } from './support/test';

/** Logins are not in Firestore, so a frozen person gets a new one. */
async function addLogin({ ctx: { auth }, db }, uid) {
  const { email, roles, claimsVersion } = (await db.doc(`users/${uid}`).get()).data();
  const login = { email, password: SAMPLE_PASSWORD };
  await auth.createUser({ uid, ...login });
  await auth.setCustomUserClaims(uid, { roles, version: claimsVersion });
  return login;
}

const plain = (value) => value?.toMillis?.() ?? value;

/** Names a collection once for each of its documents that has the given fields. */
async function arrivals(db, unsent) {
  const found = Object.entries(unsent).map(async ([collection, fields]) => {
    const { docs } = await db.collection(collection).get();
    const matches = (doc) =>
      Object.entries(fields).every(([name, value]) => isDeepStrictEqual(plain(doc.get(name)), value));
    return docs.filter(matches).map(() => collection);
  });
  return (await Promise.all(found)).flat();
}

for (const name of frozenVersions()) {
  test(`what was stored as ${name} opens whole, and its unsent items arrive once`, async ({
    backend,
    device,
  }) => {
    const { firestore, device: storage, expected } = readVersion(name);
    await importDocuments(backend.db, firestore);
    const [phone, laptop] = await Promise.all([
      device(await addLogin(backend, expected.memberId)),
      device(await addLogin(backend, expected.officeId), { viewport: LAPTOP }),
    ]);
    const skipped = [];
    for (const page of [phone, laptop])
      page.on('console', (line) => line.text().startsWith('Skipped ') && skipped.push(line.text()));
    async function restart(page) {
      await page.goto('/');
      await expect(tab(page, 'Home')).toBeVisible();
    }

    await test.step('from the device alone', async () => {
      await replaceStorage(phone, storage);
      await goOffline(phone);
      await restart(phone);
      await expectOffline(phone);
      await expectScreens(phone, expected.memberScreens);
      await follow(phone, '/profile');
      await expect(darkTheme(phone)).toBeChecked();
    });

    await test.step('the unsent items', async () => {
      expect(await arrivals(backend.db, expected.unsent)).toEqual([]);
      await goOnline(phone);
      await expect.poll(() => unsentKinds(phone)).toEqual([]);
      await expect.poll(() => arrivals(backend.db, expected.unsent)).toEqual(Object.keys(expected.unsent));
    });

    await test.step('from the server alone', async () => {
      const drafts = Object.entries(storage.localStorage).filter(([key]) => key.includes(':draft:'));
      await replaceStorage(phone, { localStorage: Object.fromEntries(drafts), files: {} });
      await Promise.all([
        restart(phone).then(() => expectScreens(phone, expected.memberScreens)),
        restart(laptop).then(() => expectScreens(laptop, expected.officeScreens)),
      ]);
      await follow(phone, expected.video);
      await expect(phone.locator('video')).not.toHaveJSProperty('videoWidth', 0);
    });
    expect(skipped).toEqual([]);
  });
}
