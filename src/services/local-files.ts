import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.document, 'account');

/** Names are free text, and a file system's are not. */
const file = (name: string) =>
  new File(
    folder(),
    name.replace(/[^a-z0-9.-]/g, (char) => `_${char.charCodeAt(0).toString(36)}`),
  );

/** The signed-in person's files on this device: what is too large for AsyncStorage. */
export const localFiles = {
  async writeText(name: string, text: string): Promise<void> {
    folder().create({ idempotent: true });
    file(name).write(text);
  },
  async readText(name: string): Promise<string | undefined> {
    return file(name).exists ? file(name).text() : undefined;
  },
  async remove(name: string): Promise<void> {
    if (file(name).exists) file(name).delete();
  },
  async clear(): Promise<void> {
    if (folder().exists) folder().delete();
  },
};
