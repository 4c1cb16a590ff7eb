import { fireEvent, screen } from 'expo-router/testing-library';
import { pressButton } from '../../../test/native/press';
import { renderScreen } from '../../../test/native/render-screen';
import { WeekView } from '../week/WeekView';

const openDinnerOptions = async () => {
  const api = await renderScreen(<WeekView />);
  await pressButton(/^Options de .* soir/);
  return api;
};

const getSentCommand = (api) =>
  api.call.mock.calls.find(([name]) => name === 'changeWeek')?.[1].command;

test('the clear row sends a command for its meal', async () => {
  const api = await openDinnerOptions();
  await pressButton('Vider ce repas');
  expect(getSentCommand(api)).toMatchObject({ type: 'clear_slot', position: { meal: 'dinner' } });
});

test('the dish row opens the dish chooser for its meal', async () => {
  await openDinnerOptions();
  await pressButton('Choisir un plat…');
  expect(screen.getPathnameWithParams()).toMatch(/^\/choose-dish\?.*meal=dinner/);
});

test('the text row replaces the dish with the typed text', async () => {
  const api = await openDinnerOptions();
  await pressButton('Noter autre chose…');
  fireEvent.changeText(screen.getByLabelText('Ce qui est prévu'), 'Cantine');
  await pressButton('Enregistrer');
  expect(getSentCommand(api)).toMatchObject({
    type: 'set_slot',
    choice: { kind: 'text', text: 'Cantine' },
  });
});
