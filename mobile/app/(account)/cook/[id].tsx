import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CookView } from '@/components/cook/CookView';
import { MissingRecipe } from '@/components/recipe/MissingRecipe';
import { useRecipe } from '@/lib/hooks/use-recipe';

export default function CookRoute(): ReactElement {
  const { id, servings = '' } = useLocalSearchParams<{ id: string; servings?: string }>();
  const { data: recipe, ...recipeState } = useRecipe(id);

  if (!recipe) return <MissingRecipe {...recipeState} />;
  return (
    <CookView
      recipe={recipe}
      servings={/^[1-9]\d{0,2}$/.test(servings) ? Number(servings) : recipe.base_servings}
    />
  );
}
