title: {fr: Pain aux œufs, en: Shallot omelette in bread}
summary:
  fr: L’omelette aux échalotes des tabliers de café, refaite à la maison le matin ou pour un dîner rapide.
  en: The coffee stalls’ shallot omelette, made at home in the morning or for a quick dinner.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 15
frequency: everyday
keeps: 0
goes_with: [sn-kinkeliba]
same_as: ci-pain-omelette
art: {vessel: enamel, plating: beside, base: baguette, toppings: [egg, tomato]}
ingredients:
  - 6 egg
  - 4 shallot | émincées | sliced
  - 1 tomato | en petits dés | finely diced
  - 2 pinch black_pepper
  - 0.5 tsp salt
  - 2 tbsp vegetable_oil
  - 1.5 baguette
steps:
  - fr: Cassez les œufs dans un bol et battez-les avec les échalotes, la tomate, le poivre et le sel.
    en: Break the eggs into a bowl and beat them with the shallots, tomato, pepper and salt.
  - fr: Chauffez la moitié de l’huile, versez la moitié des œufs et cuisez 2 min par face à feu moyen, jusqu’à ce que rien ne coule. Faites de même avec le reste.
    en: Heat half the oil, pour in half the eggs and cook over medium heat for 2 min a side, until nothing runs. Do the same with the rest.
  - fr: Roulez les omelettes, partagez-les et serrez-les dans les baguettes fendues.
    en: Roll up the omelettes, divide them and press them into the split baguettes.
