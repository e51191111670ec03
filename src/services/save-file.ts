import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { onTeardown } from './teardown';

export interface FileToSave {
  name: string;
  /** A media type, such as `text/csv`. */
  type: string;
  content: string | Uint8Array;
}

/** File systems allow 255 bytes, and a letter takes up to four. */
const STEM_MAX = 60;

const folder = () => new Directory(Paths.cache, 'shared');

function clearFolder(): void {
  if (folder().exists) folder().delete();
}

onTeardown(clearFolder);

function storableName(name: string): string {
  const [, stem = '', ending = ''] =
    /^(.*?)(\.\w{1,8})?$/.exec(name.replace(/[/\\\p{Cc}\u2028\u2029]/gu, '_')) ?? [];
  return ([...stem.replace(/^\.+/, '')].slice(0, STEM_MAX).join('') || 'file') + ending;
}

/** Hands a file to the person: through the share sheet on a phone, as a download in a browser. */
export async function saveFile({ name, type, content }: FileToSave): Promise<void> {
  // On Android the receiving app may still be reading when the sheet closes, so a file stays until the next one.
  clearFolder();
  folder().create();
  const file = new File(folder(), storableName(name));
  file.write(content);
  await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}
