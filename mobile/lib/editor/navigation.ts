import { router } from 'expo-router';

/** Without `id`, the form starts a new recipe. */
export const openRecipeForm = (id?: string): void =>
  router.push({ pathname: '/editor', params: id ? { view: 'recipe', id } : { view: 'recipe' } });

export const openImport = (): void =>
  router.push({ pathname: '/editor', params: { view: 'import' } });

/** After a reload there is no history to go back to. */
export const goBackToList = (): void =>
  router.canGoBack() ? router.back() : router.replace('/editor');
