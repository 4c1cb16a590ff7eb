import { i18next } from '../i18n';
import { showToast } from '../toast';

/** Most desktop browsers have no share sheet; there, the text goes to the clipboard. */
export const shareText = async (text: string): Promise<void> => {
  if (navigator.share) {
    return navigator.share({ text }).catch((error: Error) => {
      if (error.name !== 'AbortError') throw error;
    });
  }
  await navigator.clipboard.writeText(text);
  showToast(i18next.t('common.copied'));
};
