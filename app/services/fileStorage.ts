import { Directory, File, Paths } from 'expo-file-system';
import type { FileStorage } from './services';

/** Not the cache folder, which the system empties when it likes. */
const folder = new Directory(Paths.document, 'saved');
/** Files handed to the share sheet. They are the account's data too, so they are cleared with the rest. */
export const sharedFolder = new Directory(Paths.cache, 'shared');
/** Where expo-document-picker copies a chosen file, which may be the whole registration list. */
const pickedFolder = new Directory(Paths.cache, 'DocumentPicker');

/** A file's name is part of a URI, where a slash means a folder and a percent sign is decoded. */
const fileNamed = (name: string) => new File(folder, encodeURIComponent(name).replaceAll('%', '+'));
const nameOf = (file: File | Directory) => decodeURIComponent(file.name.replaceAll('+', '%'));

function existing(name: string): File | undefined {
  const file = fileNamed(name);
  return file.exists ? file : undefined;
}

export const fileStorage: FileStorage = {
  names: async () => (folder.exists ? folder.list().map(nameOf) : []),
  readText: async (name) => existing(name)?.text() ?? null,
  uriOf: async (name) => existing(name)?.uri ?? null,
  async write(name, content) {
    folder.create({ idempotent: true });
    // Written aside and then moved, so that a crash halfway leaves the earlier copy whole.
    const draft = fileNamed(`${name}.part`);
    draft.write(content);
    draft.moveSync(fileNamed(name), { overwrite: true });
  },
  remove: async (name) => existing(name)?.delete(),
  async clear() {
    for (const directory of [folder, sharedFolder, pickedFolder]) if (directory.exists) directory.delete();
  },
};
