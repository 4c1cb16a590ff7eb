import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecipeView } from '@/components/recipe/RecipeView';
import { RouteWeekScope } from '@/components/shell/WeekProvider';
import { parseSlotParams } from '@/lib/navigation';

export default function RecipeRoute(): ReactElement {
  const { id, ...slotParams } = useLocalSearchParams<{ id: string; day?: string; meal?: string }>();
  return (
    <RouteWeekScope>
      <RecipeView key={id} recipeId={id} position={parseSlotParams(slotParams)} />
    </RouteWeekScope>
  );
}
