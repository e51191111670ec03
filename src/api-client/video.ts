import { callCommand } from './commands';
import { addressOf } from './files';

/** An address that a player can open for a few hours, and the shape of its picture. */
export async function fetchStream(url: string) {
  const { path, shape } = await callCommand('files.grantVideo', { url });
  return { address: addressOf(url) + path, shape };
}
