import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecipeFormView } from '@/components/editor/form/RecipeFormView';
import { ImportView } from '@/components/editor/import/ImportView';
import { RecipeListView } from '@/components/editor/list/RecipeListView';

// One route for the whole console: Metro moves a module that two routes share into the chunk that
// every cook downloads.
export default function EditorRoute(): ReactElement {
  const { view, id } = useLocalSearchParams<{ view?: string; id?: string }>();

  if (view === 'recipe') return <RecipeFormView key={id} recipeId={id} />;
  return view === 'import' ? <ImportView /> : <RecipeListView />;
}
