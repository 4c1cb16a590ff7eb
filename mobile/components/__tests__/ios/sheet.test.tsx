import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Modal, Share } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { shareText } from '@/lib/platform/share-text';
import { Sheet } from '../../ui/Sheet';

const renderSheets = (titles, onClose = jest.fn()) =>
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      {titles.map((title) => (
        <Sheet key={title} title={title} onClose={onClose} />
      ))}
    </SafeAreaInsetsContext>,
  );

test('two sheets open as window overlays, with no view controller to present', async () => {
  renderSheets(['Lundi soir', 'Attention']);
  await screen.findByText('Attention');
  expect(screen.UNSAFE_queryAllByType(FullWindowOverlay)).toHaveLength(2);
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
});

test('VoiceOver’s escape gesture closes a sheet', async () => {
  const onClose = jest.fn();
  renderSheets(['Lundi soir'], onClose);
  fireEvent(await screen.findByText('Lundi soir'), 'accessibilityEscape');
  expect(onClose).toHaveBeenCalled();
});

test('opening a sheet dismisses the keyboard', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  renderSheets(['Lundi soir']);
  await screen.findByText('Lundi soir');
  expect(dismiss).toHaveBeenCalled();
});

test('a sheet is hidden only while the share sheet is open', async () => {
  let closeShareSheet = () => {};
  jest.spyOn(Share, 'share').mockReturnValue(
    new Promise((resolve) => {
      closeShareSheet = resolve;
    }),
  );
  renderSheets(['Lundi soir']);

  await act(async () => void shareText('Riz'));
  expect(screen.queryByText('Lundi soir')).toBeNull();

  await act(async () => closeShareSheet());
  expect(screen.getByText('Lundi soir')).toBeOnTheScreen();
});
