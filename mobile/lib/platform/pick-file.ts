import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { trackSystemDialog } from './system-dialog';

export interface PickedFile {
  name: string;
  byteCount: number;
  /** Decodes as UTF-8. Invalid bytes become U+FFFD. */
  readText: () => Promise<string>;
}

/** Opens the system's file picker. Resolves with `null` when the user cancels. */
export const pickFile = async (): Promise<PickedFile | null> => {
  // No type filter: Android providers report CSV and JSON-LD under many MIME types.
  const asset = (await trackSystemDialog(getDocumentAsync({ base64: false }))).assets?.[0];
  if (!asset) return null;
  // Only a browser supplies `file`.
  const file = asset.file ?? new File(asset.uri);
  return {
    name: asset.name,
    byteCount: file.size,
    readText: async () => new TextDecoder().decode(await file.arrayBuffer()),
  };
};
