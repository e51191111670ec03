import { Directory, File, FileMode, Paths } from 'expo-file-system';

/** Not in the cache, which the system may purge with unsent attachments in it. `with-no-backup.js` keeps it out of backups. */
const folder = () => new Directory(Paths.document, 'account');

/** Where a file waits for the share sheet. */
export const SHARED_FOLDER = 'shared';

/** The cache's folders that hold copies of what the person picked or shared. */
const COPIES = [SHARED_FOLDER, 'ImagePicker', 'ImageManipulator', 'DocumentPicker'];

/** Names are free text of any length, and a file system's are not: a long one goes on in a folder. */
function file(name: string): File {
  const plain = name.replace(/[^a-z0-9.-]/g, (char) => `_${char.charCodeAt(0).toString(36)}`);
  return new File(folder(), plain.replace(/.{200}/g, '$&_/_'));
}

/** A file is made under another name and then moved, so that a full device or a killed app leaves no half of it. */
function unfinished(name: string): File {
  const part = new File(`${file(name).uri}~`);
  part.parentDirectory.create({ idempotent: true, intermediates: true });
  return part;
}

async function write(name: string, content: string | Uint8Array): Promise<void> {
  const part = unfinished(name);
  part.write(content);
  part.moveSync(file(name), { overwrite: true });
}

export interface FileReader {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
}

/** The signed-in person's files on this device: what is too large for AsyncStorage. */
export const localFiles = {
  writeText: (name: string, text: string) => write(name, text),
  writeBytes: (name: string, bytes: Uint8Array<ArrayBuffer>) => write(name, bytes),
  /** Copies in a file from elsewhere, such as a picker's cache, which the system may purge. */
  async copy(name: string, uri: string): Promise<void> {
    const part = unfinished(name);
    await new File(uri).copy(part, { overwrite: true });
    part.moveSync(file(name), { overwrite: true });
  },
  async readText(name: string): Promise<string | undefined> {
    return file(name).exists ? file(name).text() : undefined;
  },
  /** An address for showing or opening the file. It is not for storing: it can change when the app starts again. */
  async uri(name: string): Promise<string | undefined> {
    return file(name).exists ? file(name).uri : undefined;
  },
  /** Opens any file on the device for reading piece by piece. */
  async open(uri: string): Promise<FileReader> {
    const source = new File(uri);
    if (!source.exists) throw new Error('The file is gone');
    return {
      size: source.size,
      // `slice` would load the whole file.
      async read(offset, length) {
        const handle = source.open(FileMode.ReadOnly);
        try {
          handle.offset = offset;
          return handle.readBytes(length);
        } finally {
          handle.close();
        }
      },
    };
  },
  async remove(name: string): Promise<void> {
    if (file(name).exists) file(name).delete();
  },
  async clear(): Promise<void> {
    const all = [folder(), ...COPIES.map((name) => new Directory(Paths.cache, name))];
    for (const each of all) if (each.exists) each.delete();
  },
};
