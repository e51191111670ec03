import { Directory, File, FileMode, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.document, 'account');

/** Names are free text, and a file system's are not. */
const file = (name: string) =>
  new File(
    folder(),
    name.replace(/[^a-z0-9.-]/g, (char) => `_${char.charCodeAt(0).toString(36)}`),
  );

async function write(name: string, content: string | Uint8Array): Promise<void> {
  folder().create({ idempotent: true });
  file(name).write(content);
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
    folder().create({ idempotent: true });
    await new File(uri).copy(file(name), { overwrite: true });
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
    if (folder().exists) folder().delete();
  },
};
