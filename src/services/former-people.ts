import { z } from 'zod';

import { personSource } from '@/api-client/directory';

import { accountStorage } from './account-storage';
import { mirror } from './mirror';
import { createShelf } from './shelf';

const knownAliases = createShelf('former', 100_000);

let checking: Promise<unknown> | undefined;

async function forgetIfGone(userId: string): Promise<void> {
  const source = personSource(userId);
  // The alias appears while the deletion is still running, when the person is only disabled.
  if (((await source.read())?.status ?? 'disabled') === 'disabled') await mirror.writeDoc(source, null);
}

/**
 * A deleted person's records arrive under an alias, so nothing asks for their old id again, and their name would stay
 * on this device. An alias that is new here therefore has every stored name checked once.
 */
export async function forgetFormerPeople(aliasId: string): Promise<void> {
  if (knownAliases.peek(aliasId, z.boolean())) return;
  const account = accountStorage.current();
  await (checking ??= Promise.all(mirror.heldIds('directory').map(forgetIfGone)).finally(
    () => (checking = undefined),
  ));
  if (account === accountStorage.current()) await knownAliases.write(aliasId, true);
}
