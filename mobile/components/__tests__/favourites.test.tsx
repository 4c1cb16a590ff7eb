import { screen } from 'expo-router/testing-library';
import { pressButton } from '../../../test/native/press';
import { emitOnce, recipe, renderScreen } from '../../../test/native/render-screen';
import { FavouritesView } from '../explore/FavouritesView';

test('Favourites starts empty', async () => {
  await renderScreen(<FavouritesView />);
  expect(await screen.findByText('Touchez le cœur d’une recette')).toBeOnTheScreen();
});

test('a favourite opens its recipe', async () => {
  const favourite = { recipe_id: recipe.id, saved: true, updated_at: 1 };
  const subscribeToFavourites = emitOnce({
    cursor: 1,
    documents: { [`cook_${recipe.id}`]: favourite },
  });
  await renderScreen(<FavouritesView />, { subscribeToFavourites });
  await pressButton(/^Riz blanc/);
  expect(screen).toHavePathname(`/recipe/${recipe.id}`);
});
