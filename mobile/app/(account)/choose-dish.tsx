import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DishChooserView } from '@/components/explore/DishChooserView';
import { parseSlotParams } from '@/lib/navigation';

export default function ChooseDishRoute(): ReactElement {
  const params = useLocalSearchParams<{ day?: string; meal?: string; role?: string }>();
  const position = parseSlotParams(params);
  return position ? (
    <DishChooserView position={position} isExtra={params.role === 'extra'} />
  ) : (
    <Redirect href="/" />
  );
}
