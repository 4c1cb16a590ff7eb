title: {fr: Haricots au porc, en: Beans with pork}
aliases: [madesu]
summary:
  fr: Haricots rouges longuement mijotés avec de la poitrine de porc, un plat familial servi avec la chikwangue.
  en: Red beans slowly simmered with pork belly, a family dish served with chikwangue.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 130
frequency: everyday
keeps: 3
freezes: true
starch: {side: cd-chikwangue, dish: {fr: Haricots au porc, en: Beans with pork}, alternatives: [ci-riz-blanc, sn-pain]}
advance:
  hours: 8
  fr: Faites tremper les haricots rouges une nuit dans de l’eau froide.
  en: Leave the kidney beans in cold water for a night.
art: {vessel: clay, plating: beside, base: sticks, sauce: beans brown, toppings: [meat tan]}
ingredients:
  - 400 g kidney_beans
  - 350 g pork_belly
  - 2 onion
  - 3 tomato
  - 4 clove garlic
  - 2 sprig celery
  - 4 cassava_stick for_starch | déjà cuits, à réchauffer à la vapeur | ready-cooked, to warm in a steamer
  - salt
steps:
  - fr: Rincez les haricots, couvrez-les d’eau et maintenez une grosse ébullition 10 min, puis un frémissement 40 min.
    en: Rinse the beans, cover with water and hold at a hard boil for 10 min, then at a simmer for 40 min.
  - fr: Faites dorer la poitrine de porc en gros dés 10 min à sec, puis les oignons, l’ail, le céleri et les tomates 6 min dans sa graisse.
    en: Brown the pork belly in large dice for 10 min in a dry pan, then the onions, garlic, celery and tomatoes for 6 min in its fat.
  - fr: Videz la poêle dans les haricots, salez et laissez confire 55 min à petit feu, jusqu’à ce que la couenne fonde.
    en: Empty the pan into the beans, season and cook very gently for 55 min, until the rind is soft.
  - fr: Pendant ce temps, réchauffez les bâtons de manioc 10 min à la vapeur, pour les servir déballés avec les haricots.
    en: Meanwhile, steam the cassava sticks for 10 min, to serve unwrapped with the beans.
    for_starch: true
