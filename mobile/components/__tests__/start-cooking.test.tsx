import { getWeekStart, toLocalDate } from '@calebasse/core';
import { screen } from 'expo-router/testing-library';
import { pressButton } from '../../../test/native/press';
import { recipe, renderScreen } from '../../../test/native/render-screen';
import { RecipeView } from '../recipe/RecipeView';

test('Start cooking opens cook mode with the chosen servings', async () => {
  await renderScreen(<RecipeView recipeId={recipe.id} position={null} />);
  await pressButton('Une personne de plus');
  await pressButton('Cuisiner');
  expect(screen).toHavePathnameWithParams(`/cook/${recipe.id}?servings=5`);
});

test('Start cooking passes on the meal that the recipe was opened from', async () => {
  await renderScreen(<RecipeView recipeId={recipe.id} position={{ day: 3, meal: 'dinner' }} />);
  await pressButton('Cuisiner');
  expect(screen).toHavePathnameWithParams(
    `/cook/${recipe.id}?servings=4&week=${getWeekStart(toLocalDate(new Date()))}&day=3&meal=dinner`,
  );
});
