import { act, screen } from 'expo-router/testing-library';
import { Linking, Share, Text } from 'react-native';
import { isUpdateRequiredStore } from '@/lib/format-support';
import { pressButton } from '../../../test/native/press';
import { renderScreen } from '../../../test/native/render-screen';
import { CrashScreen } from '../shell/CrashScreen';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '1.2.3', android: { playStoreUrl: 'https://store.example' } } },
}));

describe('the crash screen', () => {
  const error = new TypeError('No profile for awa@example.org');

  const shareDetails = async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await renderScreen(<CrashScreen error={error} retry={jest.fn()} />);
    await pressButton('Partager les détails');
    return share.mock.lastCall[0].message;
  };

  test('retries', async () => {
    const retry = jest.fn();
    await renderScreen(<CrashScreen error={error} retry={retry} />);
    await pressButton('Réessayer');
    expect(retry).toHaveBeenCalled();
  });

  test('shares the release, the error’s type and its stack', async () => {
    expect(await shareDetails()).toMatch(/^Calebasse 1\.2\.3, android.*\nTypeError.*\n\s+at /);
  });

  test('shares nothing of the error’s message', async () => {
    expect(await shareDetails()).not.toContain('awa@example.org');
  });
});

describe('an app that is too old for its data', () => {
  beforeEach(async () => {
    isUpdateRequiredStore.setState(false);
    await renderScreen(<Text>Semaine</Text>);
    await screen.findByText('Semaine');
    act(() => isUpdateRequiredStore.setState(true));
  });

  test('closes its screens', () => {
    expect(screen.queryByText('Semaine')).toBeNull();
  });

  test('leads to its store page', async () => {
    await pressButton('Mettre à jour');
    expect(Linking.openURL).toHaveBeenCalledWith('https://store.example');
  });
});
