import { createInstance } from 'i18next';
import { expect, test } from 'vitest';
import { createRecipe } from '../../../../test/support/fixtures';
import { getMessages } from '../messages';
import { formatRecipeAsText } from '../plain-text';

const t = await createInstance().init({
  lng: 'fr',
  interpolation: { escapeValue: false },
  resources: { fr: { translation: getMessages('fr') } },
});
const i18n = { t, locale: 'fr', localize: ({ fr }) => fr };

test.each([
  ['700 ml vegetable_oil for_frying', 4, 'Huile végétale : 470 ml (pour la friture)'],
  ['1 tsp salt', 4, 'Sel : ⅔ c. à café'],
  ['1 onion | haché | chopped', 12, 'Oignons : 2 (hachés)'],
  ['1 egg', 1, 'Œuf : 0,17 (prenez-en 1 ; pour une pâte, battez et gardez 2 c. à café)'],
])('"%s" for 6 is shared for %i as "%s"', (line, servings, expected) => {
  const text = formatRecipeAsText(
    createRecipe({ servings: 6, ingredients: [line] }),
    servings,
    i18n,
  );
  expect(text.replace(/\s/g, ' ')).toContain(expected);
});
