import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FamilyRecipeView } from '@/components/family-recipe/FamilyRecipeView';

export default function FamilyRecipeRoute(): ReactElement {
  const { origin, paste } = useLocalSearchParams<{ origin?: string; paste?: string }>();
  return <FamilyRecipeView originId={origin} pastesOnOpen={paste !== undefined} />;
}
