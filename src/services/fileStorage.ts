import { Directory, File, Paths } from 'expo-file-system';

export interface FileStorage {
  /** Writes `text` as UTF-8 to the export directory and resolves to the file's URI. */
  writeTextFile: (fileName: string, text: string) => Promise<string>;
  /** Deletes every export and every copy of a picked statement. */
  deleteAllFiles: () => Promise<void>;
}

const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-document-picker and expo-print create the last two in the cache directory. */
const DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'DocumentPicker', 'Print'];

export function getExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export const deviceFileStorage: FileStorage = {
  async writeTextFile(fileName, text) {
    const file = getExportFile(fileName);
    file.create({ overwrite: true });
    file.write(text);
    return file.uri;
  },
  async deleteAllFiles() {
    for (const name of DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
