import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FamilyRecipeView } from '@/components/family-recipe/FamilyRecipeView';

export default function FamilyRecipeRoute(): ReactElement {
  return <FamilyRecipeView originId={useLocalSearchParams<{ origin?: string }>().origin} />;
}
