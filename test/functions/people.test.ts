import { expect, test } from 'vitest';

import { commands } from '@domain/commands';

import { refusal, testServer } from '../support/server';

test('no command but redeeming an invite and asking for a reset is open without its role', async () => {
  const server = testServer();
  const admin = await server.addPerson({ roles: ['admin'] });
  const roles = ['member', 'editor', 'agent', 'admin'];
  const [disabled, demoted] = [await server.addPerson({ roles }), await server.addPerson({ roles })];
  await server.call(admin, 'people.disable', { userId: disabled.id });
  await server.call(admin, 'people.update', { userId: demoted.id, roles: ['guest'] });

  const open = Object.keys(commands).filter((name) => commands[name].access === 'anyone');
  expect(open).toEqual(['auth.redeemInvite', 'auth.requestReset']);
  for (const [name, { access }] of Object.entries(commands).filter(([known]) => !open.includes(known))) {
    for (const caller of [null, { id: 'stranger', roles }, disabled]) {
      await expect(server.call(caller, name, {}), name).rejects.toMatchObject(
        refusal('common.refusals.signedOut'),
      );
    }
    if (access === 'invited' || access === 'signedIn') continue;
    await expect(server.call(demoted, name, {}), name).rejects.toMatchObject(
      refusal('common.refusals.forbidden'),
    );
  }
});

test('a new role counts only once the token has it', async () => {
  const server = testServer();
  const [admin, member] = [await server.addPerson({ roles: ['admin'] }), await server.addPerson()];
  await server.call(admin, 'people.update', { userId: member.id, roles: ['admin', 'member'] });
  await expect(
    server.call(member, 'people.saveLocation', { name: 'North', region: '' }),
  ).rejects.toMatchObject(refusal('common.refusals.staleToken'));
  expect((await server.ctx.auth.getUser(member.id)).customClaims).toEqual({
    roles: ['member', 'admin'],
    version: 2,
  });
  expect(await server.read(`directory/${member.id}`)).toMatchObject({ roles: ['member', 'admin'] });
  expect(JSON.stringify(await server.read(`directory/${member.id}`))).not.toContain('example');
  await expect(
    server.call(admin, 'people.update', { userId: member.id, roles: ['guest', 'member'] }),
  ).rejects.toMatchObject(refusal('common.refusals.invalidInput'));
});

test('two admins who step down at once leave one admin', async () => {
  const server = testServer();
  const [first, second] = [
    await server.addPerson({ roles: ['admin'] }),
    await server.addPerson({ roles: ['admin'] }),
  ];
  const outcomes = await Promise.allSettled([
    server.call(first, 'people.disable', { userId: first.id }),
    server.call(second, 'people.update', { userId: second.id, roles: ['member'] }),
  ]);
  expect(outcomes.flatMap(({ reason }) => reason?.key ?? [])).toEqual(['people.refusals.lastAdmin']);
});

test('locations have unique names and stay while people belong to them', async () => {
  const server = testServer();
  const admin = await server.addPerson({ roles: ['admin'] });
  const { id } = await server.call(admin, 'people.saveLocation', { name: ' Köln  Süd ', region: 'West' });
  expect(await server.read('catalogue/locations')).toEqual({
    entries: { [id]: { name: 'Köln Süd', region: 'West' } },
  });
  await expect(
    server.call(admin, 'people.saveLocation', { name: 'KÖLN SÜD', region: '' }),
  ).rejects.toMatchObject(refusal('people.refusals.locationNameTaken'));

  await server.call(admin, 'people.update', { userId: admin.id, locationId: id });
  await expect(server.call(admin, 'people.deleteLocation', { id })).rejects.toMatchObject(
    refusal('people.refusals.locationInUse'),
  );
  await server.call(admin, 'people.update', { userId: admin.id, locationId: null });
  await server.call(admin, 'people.deleteLocation', { id });
  expect(await server.read('catalogue/locations')).toEqual({ entries: {} });
  await expect(
    server.call(admin, 'people.update', { userId: admin.id, locationId: id }),
  ).rejects.toMatchObject(refusal('people.refusals.unknownLocation'));
});
