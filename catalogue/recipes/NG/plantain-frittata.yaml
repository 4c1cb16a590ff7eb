title: {fr: Omelette au dodo, en: Dodo and egg frittata}
aliases: [plantain frittata, dodo and egg]
summary:
  fr: Plantain doré pris dans des œufs au poivron, pour un matin de week-end ou un dîner sans façon.
  en: Golden plantain set in peppery eggs, for a weekend morning or a no-fuss supper.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 25
frequency: everyday
keeps: 1
art: {vessel: skillet, plating: pool, base: omelette, toppings: [plantain, pepper red, onion]}
ingredients:
  - 3 ripe_plantain | pelées | peeled
  - 6 egg
  - 1 red_pepper
  - 1 tomato
  - 2 spring_onion
  - 0.5 scotch_bonnet optional
  - 3 tbsp vegetable_oil
  - salt
steps:
  - fr: Coupez les plantains en rondelles et caramélisez-les 7 min dans l’huile, à feu moyen, dans une grande poêle.
    en: Slice the plantains into coins and caramelise them in the oil in a large pan over medium heat for 7 min.
  - fr: Pendant ce temps, battez les œufs avec du sel et le poivron, la tomate, les oignons verts et le piment hachés.
    en: Meanwhile, beat the eggs with salt and the chopped red pepper, tomato, spring onions and Scotch bonnet.
  - fr: Étalez les rondelles, versez les œufs entre elles et couvrez.
    en: Spread out the coins, pour the eggs between them and cover.
  - fr: Laissez 10 min à feu doux, jusqu’à ce que le centre ne tremble plus, et coupez en parts.
    en: Leave over low heat for 10 min, until the centre stops wobbling, and cut into wedges.
