import { describe, expect, test } from 'vitest';
import { findFailures } from './support';

/** Each has a safe method in both languages. */
const SAFE_STEPS = {
  cassava_leaves: {
    fr: 'Cuisez les feuilles de manioc 1 h.',
    en: 'Cook the cassava leaves for 1 h.',
  },
  taro_leaves: { fr: 'Cuisez les feuilles de taro 1 h.', en: 'Cook the taro leaves for 1 h.' },
  kidney_beans: { fr: 'Cuisez les haricots rouges 1 h.', en: 'Cook the kidney beans for 1 h.' },
  cassava: { fr: 'Cuisez le manioc 1 h.', en: 'Cook the cassava for 1 h.' },
};
const BEEF_STEP = { fr: 'Faites bouillir le bœuf 25 min.', en: 'Boil the beef for 25 min.' };

/** Rewords the safe step of `key` in one language. */
const findUndercooked = (key, locale, text, firstSteps = [BEEF_STEP]) =>
  findFailures('undercooked', {
    ingredients: [`500 g ${key}`, '400 g beef', '2 onion', '100 g peanut_paste', '6 tbsp palm_oil'],
    steps: [...firstSteps, { ...SAFE_STEPS[key], [locale]: text }],
  });

// biome-ignore format: one case a paragraph
const LATE_ADDITIONS = [
  ['cassava_leaves', 3,
    'Pound the cassava leaves. Add the peanut paste and palm oil and boil for 45 min. Add the leaves and cook for 3 min.',
    'Pilez les feuilles de manioc. Ajoutez la pâte d’arachide et l’huile de palme et faites bouillir 45 min. Ajoutez les feuilles et cuisez 3 min.'],
  ['cassava_leaves', 3,
    'Blanch the cassava leaves for 3 min and drain. Add the peanut paste to the beef and boil for 45 min. Stir in the leaves.',
    'Blanchissez les feuilles de manioc 3 min et égouttez. Ajoutez la pâte d’arachide au bœuf et faites bouillir 45 min. Incorporez les feuilles.'],
  ['cassava_leaves', 3,
    'Add the peanut paste and boil for 45 min, adding the cassava leaves for the last 3 min.',
    'Ajoutez la pâte d’arachide et faites bouillir 45 min, en ajoutant les feuilles de manioc pour les dernières 3 min.'],
  ['kidney_beans', 5,
    'Soak the kidney beans. Add the onions and simmer for 1 h. Tip in the beans and boil for 5 min.',
    'Faites tremper les haricots rouges. Ajoutez les oignons et laissez mijoter 1 h. Versez les haricots et faites bouillir 5 min.'],
  ['kidney_beans', 5,
    'Rinse the kidney beans. Simmer the sauce for 1 h before adding the beans. Cook for 5 min.',
    'Rincez les haricots rouges. Laissez mijoter la sauce 1 h avant d’ajouter les haricots. Cuisez 5 min.'],
  ['kidney_beans', 5,
    'Parboil the kidney beans for 5 min, then strain. Keep simmering for 1 h. Stir the beans into the stew.',
    'Précuisez les haricots rouges 5 min, puis égouttez. Poursuivez la cuisson 1 h. Mélangez les haricots au ragoût.'],
  ['cassava_leaves', 3,
    'Pound the cassava leaves. Boil the sauce for 45 min. Add them and cook for 3 min.',
    'Piler les feuilles de manioc, faire bouillir la sauce 45 min, ajouter les feuilles et cuire 3 min.'],
  ['kidney_beans', 10,
    'Add the kidney beans 10 min before the end, and simmer for 1 h in all.',
    'Ajoutez les haricots rouges 10 min avant la fin, et laissez mijoter 1 h en tout.'],
  ['taro_leaves', 4,
    'Shred the taro leaves. Pour in the water and simmer for 40 min. Drop the leaves into the boiling sauce for 4 min.',
    'Émincez les feuilles de taro. Versez l’eau et laissez mijoter 40 min. Jetez les feuilles dans la sauce bouillante 4 min.'],
  ['taro_leaves', 4,
    'Wash the taro leaves. Add the onions and stew for 40 min. Cook the leaves in this sauce for 4 min.',
    'Lavez les feuilles de taro. Ajoutez les oignons et laissez mijoter 40 min. Cuisez les feuilles 4 min dans cette sauce.'],
  ['taro_leaves', 4,
    'Simmer for 40 min with the taro leaves for the final 4 min only.',
    'Laissez mijoter 40 min, avec les feuilles de taro pour les dernières 4 min.'],
  ['cassava', 5,
    'Peel the cassava. Cover and simmer for 40 min. Chop the onions. Put in the cassava and cook for 5 min.',
    'Pelez le manioc. Couvrez et laissez mijoter 40 min. Hachez les oignons. Mettez le manioc et cuisez 5 min.'],
  ['cassava', 0,
    'Grate the cassava. Stir in the peanut paste and boil for 30 min. Serve topped with the cassava.',
    'Râpez le manioc. Incorporez la pâte d’arachide et faites bouillir 30 min. Servez parsemé de manioc.'],
  ['cassava', 5,
    'Boil the cassava for 5 min and lift it out. Reduce the liquid for 30 min. Return the cassava to the pot.',
    'Faites bouillir le manioc 5 min et retirez-le. Faites réduire le jus 30 min. Remettez le manioc dans la marmite.'],
];

describe.each(LATE_ADDITIONS)('%s on the heat for %i min (case %#)', (key, minutes, en, fr) => {
  test.each(Object.entries({ en, fr }))('is refused in %s', (locale, text) => {
    expect(findUndercooked(key, locale, text)).toMatchObject([{ values: { minutes, locale } }]);
  });
});

test('a late addition is refused when no pot was started before the food was handled', () => {
  expect(findUndercooked('cassava_leaves', 'en', LATE_ADDITIONS[0][2], [])).toHaveLength(1);
});

test.each([
  ['en', 'Rinse the kidney beans. Boil them for 1 h and drain. Add the beans to the beef.'],
  ['fr', 'Rincez les haricots rouges. Cuisez-les 1 h et égouttez. Ajoutez les haricots au bœuf.'],
])('a food that is cooked before it is added is accepted in %s', (locale, text) => {
  expect(findUndercooked('kidney_beans', locale, text)).toEqual([]);
});
