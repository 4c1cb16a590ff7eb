import type { Dictionary } from '@calebasse/core';
import { type ParsedMessage, parseRecipeMessage } from '@calebasse/core/family-recipe';
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useI18n } from '../i18n/use-i18n';

export interface RecipePaste {
  /** `null` until the clipboard has been read. */
  result: ReturnType<typeof parseRecipeMessage> | null;
  pasteRecipe: () => Promise<void>;
}

export const useRecipePaste = (
  dictionary: Dictionary,
  onRead: (message: ParsedMessage) => void,
): RecipePaste => {
  const { locale } = useI18n();
  const [result, setResult] = useState<RecipePaste['result']>(null);
  return {
    result,
    pasteRecipe: async () => {
      // A refused permission is reported as an empty clipboard, which is how iOS reports it.
      const text = await getStringAsync().catch(() => '');
      const message = parseRecipeMessage(text, dictionary, locale);
      setResult(message);
      if (!('refusal' in message)) onRead(message);
    },
  };
};
