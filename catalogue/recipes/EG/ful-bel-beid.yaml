title: {fr: Foul bel beid, en: Ful bel beid}
aliases: [foul aux œufs, فول بالبيض]
summary:
  fr: Fèves réchauffées au ghee avec des œufs cassés dessus, le petit-déjeuner tardif du vendredi.
  en: Fava beans heated in ghee with eggs broken on top, the late Friday breakfast.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 15
frequency: everyday
occasions: [suhoor, friday]
keeps: 0
goes_with: [eg-betengan-mekhalel, eg-salata-baladi]
starch: {side: eg-pain-baladi, dish: {fr: Foul bel beid, en: Ful bel beid}, alternatives: [et-dabo]}
art: {vessel: skillet, plating: pool, sauce: beans brown, toppings: [poached_egg], finish: spice}
ingredients:
  - 2 tin tinned_fava_beans
  - 4 egg
  - 2 tbsp ghee
  - 1 tsp cumin
  - 0.5 tsp black_pepper
  - 4 pita for_starch | ou pain baladi | or baladi bread
steps:
  - fr: Chauffez le ghee jusqu’à ce qu’il embaume et écrasez-y les fèves à demi égouttées avec le cumin, 5 min.
    en: Heat the ghee until fragrant and mash the half-drained fava beans into it with the cumin for 5 min.
  - fr: Ménagez des creux et cassez un œuf dans chacun.
    en: Make hollows and crack an egg into each.
  - fr: Laissez cuire à couvert 5 min à feu doux, jusqu’à ce que les blancs soient opaques.
    en: Cook, covered, for 5 min over low heat, until the whites are opaque.
  - fr: Relevez de poivre.
    en: Sprinkle with the pepper.
  - fr: Mangez avec des morceaux de pain pita.
    en: Eat with pieces of pitta.
    for_starch: true
