import { router } from 'expo-router';
import type { Timer } from '@/lib/offline/cooking-store';

/** Opens the timer's dish at the step where it was left. */
export const openCookMode = ({ recipeId, position, weekStart }: Timer): void =>
  router.push({ pathname: '/cook/[id]', params: { id: recipeId, week: weekStart, ...position } });
