title: {fr: Omelette au micocó, en: Micocó omelette}
aliases: [omelete de micocó]
summary:
  fr: Omelette verte de micocó, le basilic sauvage des îles, servie au petit-déjeuner dans les roças.
  en: An omelette green with micocó, the islands’ wild basil, served at breakfast on the old plantations.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 15
frequency: everyday
keeps: 0
starch: {side: et-dabo, dish: {fr: Omelette au micocó, en: Micocó omelette}, alternatives: [st-banana-cozida]}
art: {vessel: plate, plating: pool, base: omelette, toppings: [leaves], finish: herbs}
ingredients:
  - 7 egg
  - 0.5 bunch scent_leaf
  - 1 shallot
  - 1 tbsp vegetable_oil
  - 4 bread_roll for_starch
  - 0.5 tsp salt
steps:
  - fr: Ciselez le basilic et l’échalote et battez-les avec les œufs et le sel.
    en: Finely cut the scent leaf and shallot and beat them with the eggs and salt.
  - fr: Versez dans l’huile chaude et ramenez les bords vers le centre pendant 4 min, jusqu’à ce que plus rien ne coule.
    en: Pour into the hot oil and draw the edges to the centre for 4 min, until nothing runs.
  - fr: Roulez l’omelette et tranchez-la.
    en: Roll the omelette up and slice it.
  - fr: Servez avec les petits pains.
    en: Serve with the bread rolls.
    for_starch: true
