title: {fr: Batates bel beid, en: Batates bel beid}
aliases: [mfaraket batates, بطاطس بالبيض]
summary:
  fr: Pommes de terre écrasées à la poêle avec des œufs et du ghee, pour un matin pressé ou un souper.
  en: Potatoes crushed in the pan with eggs and ghee, for a hurried morning or a supper.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 30
frequency: everyday
occasions: [suhoor]
keeps: 0
starch: {side: eg-pain-baladi, dish: {fr: Batates bel beid, en: Batates bel beid}, alternatives: [et-dabo]}
art: {vessel: skillet, plating: pool, base: mash yellow, toppings: [potato], finish: spice}
ingredients:
  - 600 g potato | en petits dés | finely diced
  - 5 egg
  - 2 tbsp ghee
  - 0.5 tsp black_pepper
  - 0.5 tsp cumin
  - 2 pita for_starch | ou pain baladi | or baladi bread
  - salt
steps:
  - fr: Attendrissez les pommes de terre 10 min à l’eau bouillante salée et égouttez-les.
    en: Soften the potatoes in salted boiling water for 10 min and drain.
  - fr: Faites-les dorer 5 min dans le ghee en les écrasant grossièrement.
    en: Brown them in the ghee for 5 min, crushing them roughly.
  - fr: Ajoutez les œufs, le poivre et le cumin, et remuez 3 min, jusqu’à ce que les œufs soient pris.
    en: Add the eggs, pepper and cumin, and stir for 3 min, until the eggs are set.
  - fr: Servez avec des quartiers de pain pita.
    en: Serve with quarters of pitta.
    for_starch: true
