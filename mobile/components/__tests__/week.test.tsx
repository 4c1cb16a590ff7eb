import { act, fireEvent, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { pressButton } from '../../../test/native/press';
import { plan, recipe, renderScreen, slots } from '../../../test/native/render-screen';
import { WeekView } from '../week/WeekView';

const SWAP_LABEL = /Changer le plat de .* soir/;

const findDinner = async () =>
  (await screen.findAllByRole('button', { name: /, Riz blanc/ })).at(-1);

const swapForYassa = async (_name, { plan_id, day, meal }) => {
  const card = { ...slots[0].card, title: { fr: 'Yassa', en: 'Yassa' } };
  const slot = { ...slots[0], day, meal, card, version: 1 };
  return { status: 'swapped', plan_id, plan, slots: [slot], habits: {}, undo: null };
};

test('a swap shows the new dish', async () => {
  await renderScreen(<WeekView />, { call: swapForYassa });
  await pressButton(SWAP_LABEL);
  expect(await screen.findByRole('button', { name: /, Yassa/ })).toBeOnTheScreen();
});

test('This Week says when no other dish fits', async () => {
  await renderScreen(<WeekView />, { call: async () => ({ status: 'none' }) });
  await pressButton(SWAP_LABEL);
  expect(
    await screen.findByText('Aucun autre plat ne correspond à vos préférences'),
  ).toBeOnTheScreen();
});

test('TalkBack’s double tap opens a meal', async () => {
  await renderScreen(<WeekView />);
  const dinner = await findDinner();
  // Android sends the host view a click with no touch before it.
  act(() => dinner.props.onClick({ nativeEvent: {} }));
  expect(screen).toHavePathname(`/recipe/${recipe.id}`);
});

test('a long press opens the dish chooser', async () => {
  await renderScreen(<WeekView />);
  const { accessibilityLabel } = (await findDinner()).props;
  act(() => fireGestureHandler(getByGestureTestId(accessibilityLabel)));
  expect(screen).toHavePathname('/choose-dish');
});

test('TalkBack’s long-press action opens the dish chooser', async () => {
  await renderScreen(<WeekView />);
  fireEvent(await findDinner(), 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });
  expect(screen).toHavePathname('/choose-dish');
});

test('This Week offers a retry when its listener fails', async () => {
  const subscribeToPlan = (_planId, observer) => observer.error(new Error('internal'));
  await renderScreen(<WeekView />, { subscribeToPlan });
  expect(await screen.findByRole('button', { name: 'Réessayer' })).toBeOnTheScreen();
});
