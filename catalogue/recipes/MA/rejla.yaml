title: {fr: Salade de pourpier, en: Cooked purslane salad}
aliases: [rejla, rijla, رجلة]
summary:
  fr: Pourpier acidulé cuit à l’ail et au piment, qui prend en été la place de la mauve.
  en: Tangy purslane cooked with garlic and chilli, which takes the place of mallow in summer.
type: starter
servings: 4
minutes: 35
frequency: sometimes
keeps: 3
art: {vessel: clay, plating: pool, sauce: leafy green, toppings: [olive black, chilli]}
ingredients:
  - 3 bunch purslane
  - 4 clove garlic | haché | chopped
  - 1 tomato | râpée | grated
  - 1 tsp cumin
  - 2 pinch chilli_powder optional
  - 40 g black_olives optional
  - 3 tbsp olive_oil
  - salt
steps:
  - fr: Ôtez les grosses tiges du pourpier, hachez le reste et rincez-le pour éliminer les petites graines noires.
    en: Remove the thick purslane stems, chop the rest and rinse away the tiny black seeds.
  - fr: Ébouillantez-le 8 min et égouttez-le à fond.
    en: Boil it for 8 min and drain thoroughly.
  - fr: Faites grésiller l’ail dans l’huile, ajoutez la tomate, le cumin, le piment, du sel, puis le pourpier. Remuez 12 min, jusqu’à ce qu’il soit sec.
    en: Sizzle the garlic in the oil, add the tomato, cumin, chilli powder and salt, then the purslane. Stir for 12 min until dry.
  - fr: Servez à température ambiante, piqué d’olives.
    en: Serve at room temperature, studded with the olives.
