import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { SHARED_FOLDER } from './local-files';

export interface FileToSave {
  name: string;
  /** A media type, such as `text/csv`. */
  type: string;
  content: string | Uint8Array;
}

/** File systems allow 255 bytes, and a letter takes up to four. */
const STEM_MAX = 60;

function storableName(name: string): string {
  const [, stem = '', ending = ''] =
    /^(.*?)(\.\w{1,8})?$/.exec(name.replace(/[/\\\p{Cc}\p{Cs}\u2028\u2029]/gu, '_')) ?? [];
  return ([...stem.replace(/^\.+/, '')].slice(0, STEM_MAX).join('') || 'file') + ending;
}

/** Hands a file to the person: through the share sheet on a phone, as a download in a browser. */
export async function saveFile({ name, type, content }: FileToSave): Promise<void> {
  const folder = new Directory(Paths.cache, SHARED_FOLDER);
  // On Android the receiving app may still be reading when the sheet closes, so a file stays until the next one.
  if (folder.exists) folder.delete();
  folder.create();
  // Given a name, the library leaves `[`, `]` and `|` as they are, and Android refuses an address with those.
  const file = new File(`${folder.uri}/${encodeURIComponent(storableName(name))}`);
  file.write(content);
  await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}
