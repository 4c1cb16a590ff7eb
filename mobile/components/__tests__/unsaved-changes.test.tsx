import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { pressButton } from '../../../test/native/press';
import { UnsavedChangesGuard } from '../ui/UnsavedChangesGuard';

beforeEach(async () => {
  renderRouter({ index: () => null, form: () => <UnsavedChangesGuard isActive /> });
  await act(async () => router.push('/form'));
  await act(async () => router.back());
});

test('going back waits for an answer', () => {
  expect(screen).toHavePathname('/form');
});

test('confirming leaves the screen', async () => {
  await pressButton('Leave without saving');
  expect(screen).toHavePathname('/');
});

test('Android’s back button closes the question', () => {
  fireEvent(screen.getByText('Your changes will be lost.'), 'requestClose');
  expect(screen.queryByText('Your changes will be lost.')).toBeNull();
});
