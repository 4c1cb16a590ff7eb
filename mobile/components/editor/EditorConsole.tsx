import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecipeFormView } from './form/RecipeFormView';
import { ImportView } from './import/ImportView';
import { RecipeListView } from './list/RecipeListView';

export default function EditorConsole(): ReactElement {
  const { view, id } = useLocalSearchParams<{ view?: string; id?: string }>();

  if (view === 'recipe') return <RecipeFormView key={id} recipeId={id} />;
  return view === 'import' ? <ImportView /> : <RecipeListView />;
}
