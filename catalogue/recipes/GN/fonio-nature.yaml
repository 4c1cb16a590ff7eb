title: {fr: Fonio, en: Fonio}
aliases: [fonio nature, fonio vapeur, steamed fonio]
summary:
  fr: La toute petite céréale du Fouta-Djalon, cuite à la vapeur pour remplacer le riz sous une sauce.
  en: The tiny grain of the Fouta Djallon, steamed to take the place of rice under a sauce.
type: side
servings: 4
minutes: 40
frequency: everyday
keeps: 2
freezes: true
art: {vessel: calabash, plating: pool, base: couscous cream}
ingredients:
  - 350 g fonio
  - 500 ml water
  - 0.5 tsp salt
steps:
  - fr: Lavez le fonio plusieurs fois en laissant le sable au fond de la bassine, puis égouttez-le dans une passoire très fine.
    en: Wash the fonio several times, leaving any sand at the bottom of the bowl, then drain it in a very fine sieve.
  - fr: Mettez-le dans un couscoussier tapissé d’un linge et cuisez-le 10 min à couvert.
    en: Put it in a cloth-lined steamer and cook it, covered, for 10 min.
  - fr: Salez l’eau. Renversez le fonio dans un plat, aspergez-le de la moitié de cette eau en l’égrenant et remettez-le 10 min à la vapeur.
    en: Salt the water. Turn the fonio into a dish, sprinkle on half of this water as you fluff it, and steam for another 10 min.
  - fr: "Recommencez avec le reste de l’eau et cuisez encore 10 min : les grains doivent être tendres et bien détachés."
    en: Repeat with the rest of the water and steam for 10 min more; the grains should be tender and separate.
