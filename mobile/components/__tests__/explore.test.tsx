import { fireEvent, screen } from 'expo-router/testing-library';
import { pressButton } from '../../../test/native/press';
import { recipe, renderScreen } from '../../../test/native/render-screen';
import { ExploreView } from '../explore/ExploreView';

test('a search result opens its recipe', async () => {
  await renderScreen(<ExploreView />);
  fireEvent.changeText(await screen.findByLabelText('Plat, ingrédient ou pays'), 'riz');
  await pressButton(/^Riz blanc/);
  expect(screen).toHavePathname(`/recipe/${recipe.id}`);
});
