import type { TextFile } from './save-file';

export const saveTextFile = async ({ name, mimeType, content }: TextFile): Promise<void> => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = `calebasse-${name}`;
  link.click();
  URL.revokeObjectURL(link.href);
};

/** A browser download belongs to the user; the app keeps no copy. */
export const removeSavedFiles = (): void => {};
