import { fireEvent, screen } from 'expo-router/testing-library';
import { pressButton, pressByRole } from '../../../test/native/press';
import { renderScreen } from '../../../test/native/render-screen';
import { BudgetView } from '../prices/BudgetView';

const fetchPrices = async () => ({
  version: 0,
  groups: [{ source: 'estimate', month: '2026-12', prices: {} }],
});

const submitBudget = async (text) => {
  const api = await renderScreen(<BudgetView />, { fetchPrices }, { shopping_country: 'SN' });
  fireEvent.changeText(await screen.findByLabelText('Montant à ne pas dépasser'), text);
  await pressButton('Enregistrer');
  return api;
};

test('a typed budget is saved as a number', async () => {
  const api = await submitBudget('25 000');
  expect(api.updateProfile).toHaveBeenCalledWith({ weekly_budget: 25_000, budget_period: 'week' });
});

test('text that is not an amount shows the field’s error', async () => {
  await submitBudget('beaucoup');
  expect(screen.getByText(/^Saisissez un montant/)).toBeOnTheScreen();
});

test('the budget that a change of country removes can be restored', async () => {
  const profile = { shopping_country: 'SN', weekly_budget: 25_000 };
  const api = await renderScreen(<BudgetView />, { fetchPrices }, profile);
  await pressByRole('radio', 'France');
  await pressButton('Annuler');
  expect(api.updateProfile).toHaveBeenLastCalledWith(profile);
});
