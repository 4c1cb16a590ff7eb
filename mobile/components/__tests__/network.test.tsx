import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { useConnectionStore } from '@/lib/offline/connection';
import { subscribeToNetwork } from '@/lib/platform/network';
import { pressButton } from '../../../test/native/press';
import { renderScreen } from '../../../test/native/render-screen';
import { RhythmView } from '../rhythm/RhythmView';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: () => {} })),
  getNetworkStateAsync: jest.fn(),
}));

jest.useFakeTimers();

let unsubscribe = () => {};

// The phone is connected, but its last event says otherwise.
beforeEach(async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  unsubscribe = subscribeToNetwork();
  await jest.advanceTimersByTimeAsync(0);
  const [emitNetworkState] = addNetworkStateListener.mock.lastCall;
  emitNetworkState({ isConnected: false });
});

afterEach(() => unsubscribe());

test('a reported loss is applied at once', () => {
  expect(useConnectionStore.getState().hasNetwork).toBe(false);
});

test('a stale loss is corrected when the app resumes', async () => {
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  emitAppState('active');
  await jest.advanceTimersByTimeAsync(0);
  expect(useConnectionStore.getState().hasNetwork).toBe(true);
});

test('a stale loss is corrected within five seconds', async () => {
  await jest.advanceTimersByTimeAsync(5000);
  expect(useConnectionStore.getState().hasNetwork).toBe(true);
});

test('a stale loss does not refuse a save', async () => {
  const api = await renderScreen(<RhythmView />, { reconnect: async () => {} });
  await pressButton('Enregistrer');
  expect(api.updateProfile).toHaveBeenCalled();
});

test('a real loss refuses a save', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  await renderScreen(<RhythmView />);
  await pressButton('Enregistrer');
  expect(await screen.findByText('Vous êtes hors ligne')).toBeOnTheScreen();
});
