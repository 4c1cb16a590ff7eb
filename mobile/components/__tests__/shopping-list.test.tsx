import { act, screen } from 'expo-router/testing-library';
import { pressByRole } from '../../../test/native/press';
import { renderScreen } from '../../../test/native/render-screen';
import { ShoppingView } from '../shopping/ShoppingView';

test('a row is ticked before the server answers', async () => {
  await renderScreen(<ShoppingView />);
  await pressByRole('checkbox', /Riz/);
  expect(await screen.findByRole('checkbox', { name: /Riz/ })).toBeChecked();
});

test('an accidental double tap leaves the row ticked', async () => {
  await renderScreen(<ShoppingView />);
  await pressByRole('checkbox', /Riz/);
  await pressByRole('checkbox', /Riz/);
  expect(screen.getByRole('checkbox', { name: /Riz/ })).toBeChecked();
});

test('a later tap unticks the row', async () => {
  await renderScreen(<ShoppingView />);
  await pressByRole('checkbox', /Riz/);
  await act(() => jest.advanceTimersByTimeAsync(500));
  await pressByRole('checkbox', /Riz/);
  expect(screen.getByRole('checkbox', { name: /Riz/ })).not.toBeChecked();
});
