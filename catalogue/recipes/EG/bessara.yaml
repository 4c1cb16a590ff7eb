title: {fr: Bessara verte, en: Green bessara}
aliases: [besara, bisara égyptienne, بصارة]
summary:
  fr: Purée de fèves aux herbes, figée dans l’assiette sous des oignons frits, un repas des campagnes et du carême copte.
  en: Fava and herb purée left to set under fried onions, a meal of the countryside and of Coptic Lent.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: everyday
keeps: 3
freezes: true
goes_with: [eg-betengan-mekhalel]
starch: {side: eg-pain-baladi, dish: {fr: Bessara verte, en: Green bessara}, alternatives: [et-dabo]}
advance:
  hours: 6
  fr: Mettez les fèves cassées à ramollir dans de l’eau.
  en: Put the split broad beans in water to soften.
art: {vessel: enamel, plating: pool, sauce: smooth green, toppings: [onion brown]}
ingredients:
  - 220 g dried_broad_beans | décortiquées | skinned and split
  - 3 onion | émincés | sliced
  - 4 clove garlic
  - 1 bunch fresh_coriander
  - 0.5 bunch dill
  - 0.5 bunch parsley
  - 2 tsp cumin
  - 3 tbsp vegetable_oil
  - 800 ml water
  - 4 pita for_starch | ou pain baladi | or baladi bread
  - salt
steps:
  - fr: Portez à forte ébullition 10 min les fèves égouttées, l’ail, un tiers des oignons et l’eau, puis cuisez doucement 30 min.
    en: Boil the drained broad beans, garlic, a third of the onions and the water hard for 10 min, then cook gently for 30 min.
  - fr: Pendant ce temps, laissez les autres oignons brunir 18 min dans l’huile.
    en: Meanwhile, let the other onions brown in the oil for 18 min.
  - fr: Mixez les fèves avec la coriandre, l’aneth, le persil, le cumin et du sel. Remettez 5 min sur le feu, jusqu’à de grosses bulles.
    en: Blend the beans with the coriander, dill, parsley, cumin and salt. Return to the heat for 5 min, until it plops.
  - fr: Versez dans des assiettes, garnissez d’oignons frits et laissez figer 30 min.
    en: Pour onto plates, top with the fried onions and let it set for 30 min.
  - fr: Mangez avec le pain pita.
    en: Eat with the pitta.
    for_starch: true
