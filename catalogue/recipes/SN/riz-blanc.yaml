title: {fr: Riz blanc, en: White rice}
aliases: [ñankataŋ, niankatang, riz brisé, broken rice]
summary:
  fr: Le riz brisé cuit à l’eau, sur lequel on verse le mafé, le yassa ou le thiou de midi.
  en: Plain boiled broken rice, the bed for a midday mafé, yassa or thiou.
type: side
servings: 4
minutes: 30
frequency: everyday
keeps: 1
art: {vessel: clay, plating: pool, base: rice}
ingredients:
  - 500 g broken_rice
  - 800 ml water
  - 1 tsp salt
steps:
  - fr: Lavez le riz brisé dans trois eaux en le frottant entre les mains, puis égouttez-le.
    en: Wash the broken rice in three changes of water, rubbing it between your hands, then drain it.
  - fr: Faites bouillir l’eau avec le sel. Versez le riz, remuez une fois, couvrez et cuisez 17 min à feu très doux, jusqu’à ce qu’il ait tout bu.
    en: Boil the water with the salt. Tip in the rice, stir once, cover and cook on very low heat for 17 min, until it has absorbed everything.
  - fr: Laissez reposer 5 min à couvert, hors du feu, puis défaites les mottes à l’écumoire.
    en: Leave covered off the heat for 5 min, then break up the clumps with a slotted spoon.
