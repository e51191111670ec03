import { callCommand } from './commands';
import { addressOf } from './files';

/** An address that a player can open for a few hours. */
export async function fetchStreamAddress(url: string): Promise<string> {
  const { path } = await callCommand('files.grantVideo', { url });
  return addressOf(url) + path;
}
