import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DishChooserView } from '@/components/explore/DishChooserView';
import { parseSlotParams } from '@/lib/navigation';

export default function ChooseDishRoute(): ReactElement {
  const position = parseSlotParams(useLocalSearchParams());
  return position ? <DishChooserView position={position} /> : <Redirect href="/" />;
}
