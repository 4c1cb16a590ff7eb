import { fireEvent, screen } from 'expo-router/testing-library';
import { pressButton, pressByRole } from '../../../test/native/press';
import { renderScreen } from '../../../test/native/render-screen';
import { TastesView } from '../profile/TastesView';

test('saving sends the chosen diet', async () => {
  const api = await renderScreen(<TastesView />);
  await pressByRole('checkbox', 'Sans porc');
  await pressButton('Enregistrer');
  expect(api.updateProfile).toHaveBeenCalledWith(
    expect.objectContaining({ diet_flags: ['no_pork'] }),
  );
});

test('saving includes a dislike that was typed but not added', async () => {
  const api = await renderScreen(<TastesView />);
  fireEvent.changeText(await screen.findByLabelText('Ingrédients que vous n’aimez pas'), 'gombo');
  await pressButton('Enregistrer');
  expect(api.updateProfile).toHaveBeenCalledWith(expect.objectContaining({ disliked: ['gombo'] }));
});

test('chilli on the side is offered before a chilli dislike is saved', async () => {
  const api = await renderScreen(<TastesView />);
  fireEvent.changeText(await screen.findByLabelText('Ingrédients que vous n’aimez pas'), 'piment');
  await pressButton('Enregistrer');
  await pressButton('Servir le piment à part');
  await pressButton('Enregistrer');
  expect(api.updateProfile.mock.calls).toMatchObject([[{ chilli_aside: true, disliked: [] }]]);
});
