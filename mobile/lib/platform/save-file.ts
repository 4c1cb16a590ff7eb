import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { trackSystemDialog } from './system-dialog';

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

const FILE_NAME_PREFIX = 'calebasse-';

/** Opens the share sheet, from which the user saves or sends the file. */
export const saveTextFile = async ({ name, mimeType, content }: TextFile): Promise<void> => {
  const file = new File(Paths.cache, FILE_NAME_PREFIX + name);
  file.create({ overwrite: true });
  file.write(content);
  await trackSystemDialog(shareAsync(file.uri, { mimeType }));
};

/** The receiving app reads a shared file later, so the copies are removed at sign-out. */
export const removeSavedFiles = (): void => {
  for (const entry of Paths.cache.list()) {
    if (entry.name.startsWith(FILE_NAME_PREFIX)) entry.delete();
  }
};
