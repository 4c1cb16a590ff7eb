import './plural-rules';
import { type Locale, localeSchema } from '@calebasse/core';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { getMessages, type Messages } from './messages';
import type { EditorMessages } from './messages/editor';
import type { RecipeFormMessages } from './messages/recipe-form';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages; editor: EditorMessages; recipeForm: RecipeFormMessages };
  }
}

export const LANGUAGE_NAMES: Record<Locale, string> = { fr: 'Français', en: 'English' };

/** The first of the phone's languages that the app speaks; French otherwise. */
export const getDeviceLocale = (): Locale =>
  getLocales()
    .map(({ languageCode }) => localeSchema.safeParse(languageCode).data)
    .find(Boolean) ?? 'fr';

void i18next.use(initReactI18next).init({
  lng: getDeviceLocale(),
  resources: { fr: { translation: getMessages('fr') }, en: { translation: getMessages('en') } },
  initAsync: false,
  // React renders strings as text, so nothing needs escaping.
  interpolation: { escapeValue: false },
});

export { i18next };
