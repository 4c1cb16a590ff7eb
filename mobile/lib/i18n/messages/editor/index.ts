import type { Locale } from '@calebasse/core';
import { checkMessages } from './checks';
import { dictionaryMessages } from './dictionary';
import { formMessages } from './form';
import { importMessages } from './import';
import { listMessages } from './list';

// The return type is inferred: it is the source of the typed translation keys.
const getEditorMessages = (locale: Locale) => ({
  ...checkMessages[locale],
  ...dictionaryMessages[locale],
  ...formMessages[locale],
  ...importMessages[locale],
  ...listMessages[locale],
});

export const editorMessages = { fr: getEditorMessages('fr'), en: getEditorMessages('en') };

export type EditorMessages = ReturnType<typeof getEditorMessages>;
