import { screen } from 'expo-router/testing-library';
import { pressButton } from '../../../test/native/press';
import { recipe, renderScreen } from '../../../test/native/render-screen';
import { RecipeView } from '../recipe/RecipeView';

test('Recipe Detail scales with the stepper', async () => {
  await renderScreen(<RecipeView recipeId={recipe.id} position={null} />);
  await pressButton('Une personne de plus');
  await pressButton('Une personne de plus');
  expect(await screen.findByText('750 g')).toBeOnTheScreen();
});

test('the heart saves a recipe before the server answers', async () => {
  await renderScreen(<RecipeView recipeId={recipe.id} position={null} />);
  await pressButton('Ajouter aux favoris');
  expect(await screen.findByRole('button', { name: 'Retirer des favoris' })).toBeOnTheScreen();
});
