import {
  type CalendarDate,
  daySchema,
  mealSchema,
  type RecipeCard,
  type SlotPosition,
  toPosition,
} from '@calebasse/core';
import { router } from 'expo-router';
import { useDeviceSettings } from './offline/device-settings';

export const goHome = (): void =>
  router.replace(useDeviceSettings.getState().user ? '/' : '/welcome');

/** A screen opened from a link has no history to go back to. */
export const goBack = (): void => (router.canGoBack() ? router.back() : goHome());

/** With `meal`, the recipe opens as it is cooked at that meal. */
export const openRecipe = (id: string, meal?: SlotPosition & { weekStart: CalendarDate }): void =>
  router.push({
    pathname: '/recipe/[id]',
    params: meal ? { id, week: meal.weekStart, ...toPosition(meal) } : { id },
  });

export const openCard = ({ id }: RecipeCard): void => openRecipe(id);

export const openDishChooser = ({ day, meal }: SlotPosition, role?: 'extra'): void =>
  router.push({ pathname: '/choose-dish', params: { day, meal, role } });

export const parseSlotParams = (params: { day?: string; meal?: string }): SlotPosition | null => {
  const day = daySchema.safeParse(Number(params.day)).data;
  const meal = mealSchema.safeParse(params.meal).data;
  return day === undefined || meal === undefined ? null : { day, meal };
};
