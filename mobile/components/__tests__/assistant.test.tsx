import { createExchange } from '@calebasse/core';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import keyBy from 'lodash/keyBy';
import uniqueId from 'lodash/uniqueId';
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

const createMessages = (reply) =>
  createExchange(
    [`question-${uniqueId()}`, `answer-${uniqueId()}`],
    'Question',
    { text: 'Réponse', ...reply },
    1,
  );

/** Renders a stored thread that ends with this reply. */
const renderReply = (reply) =>
  renderScreen(<AssistantView />, {
    subscribeToMessages: (_count, _cursor, observer) => {
      observer.next({ cursor: 1, documents: keyBy(createMessages(reply), 'id') });
      return () => {};
    },
  });

const SWAP_PROPOSAL = {
  kind: 'action',
  action: {
    type: 'swap_slot',
    ...SWAP.position,
    week_start: WEEK_START,
    commands: [{ week_start: WEEK_START, command: SWAP }],
  },
};

/** Asks a question, to which the server answers with a swap. */
const renderSwapProposal = async () => {
  const api = await renderScreen(<AssistantView />);
  await screen.findByLabelText('Demandez à Tantie…');
  api.call.mockResolvedValueOnce({
    status: 'ok',
    text: 'Réponse',
    messages: createMessages(SWAP_PROPOSAL),
  });
  await sendMessage('change le dîner de jeudi');
  await screen.findByRole('button', { name: 'Confirmer' });
  api.call.mockClear();
  return api;
};

const listCallNames = (api) =>
  api.call.mock.calls.map(([name]) => name).filter((name) => name !== 'getSession');

afterEach(() => setNetwork(true));

test('an emergency is answered with no connection', async () => {
  await renderOffline();
  await sendMessage('l’huile a pris feu dans la poêle');
  expect(await screen.findByText(/Pas d’eau/)).toBeOnTheScreen();
});

test('the message after first aid tells the server of that emergency', async () => {
  const api = await renderScreen(<AssistantView />);
  await sendMessage('l’huile a pris feu dans la poêle');
  await sendMessage('je peux ouvrir la fenêtre ?');
  expect(api.call.mock.lastCall[1].last_emergency).toBe('fire');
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
    await sendMessage(text);
    expect(listCallNames(api)).toEqual(['swapSlot']);
  },
);

test('a yes with a correction goes to the server', async () => {
  const api = await renderSwapProposal();
  await sendMessage('oui mais samedi');
  expect(listCallNames(api)).toEqual(['assistantReply']);
});

test('a typed yes does not apply an action that another phone asked for', async () => {
  const api = await renderReply(SWAP_PROPOSAL);
  await screen.findByRole('button', { name: 'Confirmer' });
  await sendMessage('ok merci');
  expect(listCallNames(api)).toEqual(['assistantReply']);
});

test('typing "annule" undoes the action', async () => {
  const undo = { type: 'restore', slots: [] };
  const api = await renderSwapProposal();
  api.call.mockResolvedValueOnce({
    status: 'changed',
    plan_id: `cook_${WEEK_START}`,
    plan: null,
    slots: [],
    habits: {},
    undo,
  });
  await pressButton('Confirmer');
  await screen.findByRole('button', { name: 'Annuler' });
  await sendMessage('non annule');
  expect(api.call.mock.lastCall[1].command).toEqual(undo);
});
