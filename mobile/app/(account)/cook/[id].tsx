import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CookView } from '@/components/cook/CookView';
import { MissingRecipe } from '@/components/recipe/MissingRecipe';
import { RouteWeekScope } from '@/components/shell/WeekProvider';
import { useSharedProfile } from '@/lib/hooks/use-household';
import { useMealRecipe } from '@/lib/hooks/week/use-meal-recipe';
import { parseSlotParams } from '@/lib/navigation';

const CookScreen = (): ReactElement => {
  const {
    id,
    servings = '',
    ...slotParams
  } = useLocalSearchParams<{ id: string; servings?: string; day?: string; meal?: string }>();
  const position = parseSlotParams(slotParams);
  const { data: recipe, plannedServings, ...recipeState } = useMealRecipe(id, position);
  const { household_size } = useSharedProfile();
  const defaultServings = plannedServings ?? household_size;
  const isChosen = /^[1-9]\d{0,2}$/.test(servings) && Number(servings) !== defaultServings;

  if (!recipe) return <MissingRecipe {...recipeState} />;
  return (
    <CookView
      recipe={recipe}
      position={position}
      servings={defaultServings}
      chosenServings={isChosen ? Number(servings) : undefined}
    />
  );
};

export default function CookRoute(): ReactElement {
  return (
    <RouteWeekScope>
      <CookScreen />
    </RouteWeekScope>
  );
}
