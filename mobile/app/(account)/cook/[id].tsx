import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CookView } from '@/components/cook/CookView';
import { MissingRecipe } from '@/components/recipe/MissingRecipe';
import { useMealRecipe } from '@/lib/hooks/week/use-meal-recipe';
import { parseSlotParams } from '@/lib/navigation';

export default function CookRoute(): ReactElement {
  const {
    id,
    servings = '',
    ...slotParams
  } = useLocalSearchParams<{ id: string; servings?: string; day?: string; meal?: string }>();
  const { data: recipe, ...recipeState } = useMealRecipe(id, parseSlotParams(slotParams));

  if (!recipe) return <MissingRecipe {...recipeState} />;
  return (
    <CookView
      recipe={recipe}
      servings={/^[1-9]\d{0,2}$/.test(servings) ? Number(servings) : recipe.base_servings}
    />
  );
}
