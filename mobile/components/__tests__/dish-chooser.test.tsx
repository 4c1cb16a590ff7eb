import { fireEvent, screen } from 'expo-router/testing-library';
import { pressButton } from '../../../test/native/press';
import { recipe, renderScreen } from '../../../test/native/render-screen';
import { DishChooserView } from '../explore/DishChooserView';

test('choosing a search result puts the dish in the meal', async () => {
  const position = { day: 3, meal: 'dinner' };
  const api = await renderScreen(<DishChooserView position={position} isExtra={false} />);
  fireEvent.changeText(await screen.findByLabelText('Plat, ingrédient ou pays'), 'riz');
  await pressButton(/^Riz blanc/);
  const command = { type: 'set_slot', position, choice: { kind: 'dish', recipe_id: recipe.id } };
  expect(api.call).toHaveBeenCalledWith(
    'changeWeek',
    expect.objectContaining({ command }),
    undefined,
  );
});
