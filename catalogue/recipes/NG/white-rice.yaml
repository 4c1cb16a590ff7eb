title: {fr: Riz blanc, en: White rice}
aliases: [plain rice, boiled rice]
summary:
  fr: Riz long étuvé, blanchi et rincé avant de finir à couvert pour que ses grains se détachent.
  en: Long-grain parboiled rice, blanched and rinsed before it finishes under a lid so that the grains stay apart.
type: side
servings: 4
minutes: 30
frequency: everyday
keeps: 1
art: {vessel: clay, plating: pool, base: rice}
ingredients:
  - 360 g parboiled_rice
  - 550 ml water | pour la seconde cuisson | for the second cooking
  - 0.5 tsp salt
steps:
  - fr: Plongez le riz 5 min dans une grande casserole d’eau bouillante, puis rincez-le dans une passoire.
    en: Drop the rice into a large pan of boiling water for 5 min, then rinse it in a sieve.
  - fr: Remettez-le sur le feu avec l’eau mesurée et le sel. Couvrez et comptez 18 min à petit feu, jusqu’à ce que le fond soit sec.
    en: Put it back on the heat with the measured water and the salt. Cover and allow 18 min on a low flame, until the bottom is dry.
  - fr: Aérez les grains à la fourchette avant de servir.
    en: Loosen the grains with a fork before serving.
