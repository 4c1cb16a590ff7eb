import { createExchange } from '@calebasse/core';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { useConnectionStore } from '@/lib/offline/connection';
import { renderScreen } from '../../../test/native/render-screen';
import { AssistantView } from '../assistant/AssistantView';

const SWAP = { type: 'swap_slot', position: { day: 3, meal: 'dinner' } };
const WEEK_START = '2027-01-11';

const pressButton = async (name) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};

const sendMessage = async (text) => {
  fireEvent.changeText(await screen.findByLabelText('Demandez à Tantie…'), text);
  await pressButton('Envoyer');
};

// The app asks again whenever it believes that it is offline.
jest.mock('expo-network', () => ({ getNetworkStateAsync: async () => ({ isConnected: false }) }));

const setNetwork = (hasNetwork) => act(() => useConnectionStore.setState({ hasNetwork }));

const renderOffline = async () => {
  await renderScreen(<AssistantView />, { reconnect: async () => {} });
  setNetwork(false);
};

/** Renders a thread that ends with this reply. */
const renderReply = (reply) => {
  const messages = createExchange(
    ['question', 'answer'],
    'Question',
    { text: 'Réponse', ...reply },
    1,
  );
  return renderScreen(<AssistantView />, {
    subscribeToMessages: (_count, _cursor, observer) => {
      observer.next({ cursor: 1, documents: { question: messages[0], answer: messages[1] } });
      return () => {};
    },
  });
};

const renderSwapProposal = () => {
  const commands = [{ week_start: WEEK_START, command: SWAP }];
  return renderReply({
    kind: 'action',
    action: { type: 'swap_slot', ...SWAP.position, week_start: WEEK_START, commands },
  });
};

const listCallNames = (api) =>
  api.call.mock.calls.map(([name]) => name).filter((name) => name !== 'getSession');

afterEach(() => setNetwork(true));

test('an emergency is answered with no connection', async () => {
  await renderOffline();
  await sendMessage('l’huile a pris feu dans la poêle');
  expect(await screen.findByText(/Pas d’eau/)).toBeOnTheScreen();
});

test('first aid is one tap away', async () => {
  await renderScreen(<AssistantView />);
  await pressButton('Premiers secours');
  await pressButton('Brûlure');
  expect(screen.getByText(/eau fraîche/)).toBeOnTheScreen();
});

test('the offline notice ends with the outage', async () => {
  await renderOffline();
  await sendMessage('un repas léger');
  setNetwork(true);
  expect(await screen.findByText('L’envoi a échoué. Réessayez.')).toBeOnTheScreen();
});

test('a tap on a food’s chip sends the flipped request', async () => {
  const api = await renderReply({
    request: { intent: 'dish_request', entities: [{ type: 'food', value: 'riz' }] },
    chips: [{ entity_index: 0, label: 'avec riz', flipped_label: 'sans riz' }],
  });
  await pressButton(/changer en sans riz/);
  expect(api.call.mock.lastCall[1].request.entities).toEqual([
    { type: 'food', value: 'riz', is_negated: true },
  ]);
});

test('confirming an action sends its command', async () => {
  const api = await renderSwapProposal();
  await pressButton('Confirmer');
  expect(api.call).toHaveBeenCalledWith(
    'swapSlot',
    expect.objectContaining({ ...SWAP.position, plan_id: `cook_${WEEK_START}` }),
    undefined,
  );
});

test.each(['oui', 'D’accord, vas-y !', 'yes please'])(
  'typing "%s" confirms the action',
  async (text) => {
    const api = await renderSwapProposal();
    await screen.findByRole('button', { name: 'Confirmer' });
    await sendMessage(text);
    expect(listCallNames(api)).toEqual(['swapSlot']);
  },
);

test('a yes with a correction goes to the server', async () => {
  const api = await renderSwapProposal();
  await screen.findByRole('button', { name: 'Confirmer' });
  await sendMessage('oui mais samedi');
  expect(listCallNames(api)).toEqual(['assistantReply']);
});
