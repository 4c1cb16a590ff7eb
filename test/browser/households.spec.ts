import { addDays, getPlanId } from '@calebasse/core';
import { expect } from '@playwright/test';
import { createCookWithWeek, readSlots, WEEK_START } from '../support/backend';
import { getButton, getField, getText, signIn, test } from './support';

const MAX_TAP_COUNT = 20;

test.use({ locale: 'fr-FR', viewport: { width: 360, height: 640 } });

/** Starts where onboarding ends, and counts every tap from there. */
const startHousehold = async (page, profileFields) => {
  const cook = await createCookWithWeek({ locale: 'fr', menu_style: 'home', ...profileFields });
  await signIn(page, cook);
  let tapCount = 0;
  const tap = async (role, name) => {
    tapCount += 1;
    await page.getByRole(role, { name }).last().click();
  };
  const tapButtons = async (...names) => {
    for (const name of names) await tap('button', name);
  };
  const waitForSheet = () => expect(page.getByRole('dialog')).toHaveCount(0);
  const chooseDish = async (slotName, query, title) => {
    await tapButtons(`Options de ${slotName}`, 'Choisir un plat…');
    await tap('textbox', 'Plat, ingrédient ou pays');
    await getField(page, 'Plat, ingrédient ou pays').fill(query);
    await tap('button', title);
    await expect(getText(page, /: au menu|Avant de continuer/)).toBeVisible();
    if (await getButton(page, 'Continuer').isVisible()) await tap('button', 'Continuer');
  };
  const regenerateWeek = async () => {
    await tapButtons('Régénérer la semaine', /^Régénérer$/);
    await waitForSheet();
  };
  /** Plans the second week, in one tap, and returns its slots. */
  const planNextWeek = async () => {
    expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
    await getButton(page, 'Prévoir la semaine suivante').click();
    await expect(page.getByRole('heading', { name: 'Menu à venir' })).toBeVisible();
    const planId = getPlanId(cook.userId, addDays(WEEK_START, 7));
    return Object.values(await readSlots({ planId }));
  };
  return { tap, tapButtons, waitForSheet, chooseDish, regenerateWeek, planNextWeek };
};

const listCards = (slots, meal) =>
  slots.filter((slot) => slot.meal === meal).map(({ card }) => card);

test('Dakar: bread and coffee, rice at noon and a light dinner', async ({ page }) => {
  const household = await startHousehold(page, { household_size: 8, favourite_countries: ['SN'] });
  await household.tap('tab', /^dimanche/);
  await household.chooseDish('dimanche matin', 'café touba', /^Pain beurre et café/);
  await household.tapButtons(
    'Options de dimanche matin',
    'En faire une habitude…',
    /^Tous les matins$/,
  );
  await household.waitForSheet();
  await household.tapButtons('Notre rythme', /^Déjeuner Tous/);
  await household.tap('radio', 'Riz');
  await household.tapButtons('Terminé', /^Dîner Tous/);
  await household.tap('checkbox', 'Léger');
  await household.tapButtons('Terminé', 'Enregistrer');
  await household.regenerateWeek();

  const slots = await household.planNextWeek();
  expect(listCards(slots, 'breakfast').map(({ title }) => title.fr)).toEqual(
    Array(7).fill(expect.stringMatching(/^Pain beurre/)),
  );
  expect(listCards(slots, 'lunch').map((card) => card.ingredient_keys.join())).toEqual(
    Array(7).fill(expect.stringContaining('rice')),
  );
  expect(listCards(slots, 'dinner')).toMatchObject(Array(7).fill({ is_light: true }));
});

test('Abidjan: two sauces cooked on Sunday, and no chilli for the children', async ({ page }) => {
  const household = await startHousehold(page, { household_size: 5, favourite_countries: ['CI'] });
  await household.tapButtons('Profil', /^Foyer et goûts/);
  await household.tap('textbox', 'Ingrédients que vous n’aimez pas');
  await page.keyboard.type('piment');
  await household.tapButtons(
    'Enregistrer',
    'Servir le piment à part',
    'Enregistrer',
    /^Notre rythme Style/,
    /^Jours de cuisine/,
  );
  await household.tap('checkbox', 'dimanche');
  await household.tapButtons('Terminé', 'Enregistrer');
  await expect(page.getByRole('heading', { name: 'Profil' })).toBeVisible();
  await household.tapButtons('Retour');
  await household.regenerateWeek();

  const leftovers = (await household.planNextWeek()).filter(({ leftovers_of }) => leftovers_of);
  expect(leftovers.map(({ day, leftovers_of }) => [day, leftovers_of])).toEqual(
    [0, 1, 2, 3].map((day) => [day, { day: -1, meal: day % 2 === 0 ? 'lunch' : 'dinner' }]),
  );
});

test('London: soups with the couple’s choice of swallow', async ({ page }) => {
  const household = await startHousehold(page, { household_size: 2, favourite_countries: ['NG'] });
  await household.tap('tab', /^dimanche/);
  await household.chooseDish('dimanche soir', 'ogbono', /^Sauce ogbono/);
  await household.tapButtons('Options de dimanche soir', 'Accompagner de…');
  await household.tap('radio', 'Igname pilée');
  await household.tap('checkbox', 'Toujours : Igname pilée');
  await household.tapButtons('Fermer', 'Profil', /^Prix et budget/, 'Tous les pays');
  await household.tap('radio', 'Royaume-Uni');
  await household.tapButtons('Retour', 'Retour');
  await household.regenerateWeek();

  const soups = (await household.planNextWeek()).filter(({ card }) =>
    card.starch_part?.alternative_ids.includes('ng-pounded-yam'),
  );
  expect(soups.map(({ starch }) => starch.id)).toEqual(soups.map(() => 'ng-pounded-yam'));
  await expect(page.getByTestId('week-costs')).toContainText('£');
});

test('Casablanca: Friday couscous, then Ramadan', async ({ page }) => {
  const household = await startHousehold(page, { household_size: 5, favourite_countries: ['MA'] });
  await household.tap('tab', /^vendredi/);
  await household.chooseDish(
    'vendredi midi',
    'couscous sept légumes',
    /^Couscous aux sept légumes/,
  );
  await household.tapButtons(
    'Options de vendredi midi',
    'En faire une habitude…',
    'Chaque vendredi midi',
  );
  await household.waitForSheet();
  await household.tapButtons('Notre rythme');
  await household.tap('checkbox', /^Ramadan/);
  await household.tapButtons('Enregistrer');
  await household.regenerateWeek();

  const dinners = (await household.planNextWeek()).filter(({ meal }) => meal === 'dinner');
  expect(dinners[4].card.title.fr).toMatch(/^Couscous aux sept légumes/);
  expect(dinners.map(({ extras }) => extras[0].id)).toEqual(Array(7).fill('ma-harira'));
});
