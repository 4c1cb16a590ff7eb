title: {fr: Haricots de la Bouenza, en: Bouenza pork and beans}
aliases: [madeso, haricots au porc]
summary:
  fr: Haricots rouges confits avec de la poitrine de porc, le cassoulet des greniers du sud du Congo.
  en: Red beans slow-cooked with pork belly, the cassoulet of Congo’s southern farmland.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 130
advance:
  hours: 8
  fr: Donnez aux haricots rouges une nuit de trempage.
  en: Give the kidney beans a night’s soaking.
art: {vessel: clay, plating: beside, base: sticks, sauce: beans brown, toppings: [meat tan]}
ingredients:
  - 400 g kidney_beans
  - 350 g pork_belly
  - 2 onion
  - 3 tomato
  - 4 clove garlic
  - 2 sprig celery
  - 4 cassava_stick
  - salt
steps:
  - fr: Rincez les haricots, couvrez-les d’eau et maintenez une grosse ébullition 10 min, puis un frémissement 40 min.
    en: Rinse the beans, cover with water and hold at a hard boil for 10 min, then at a simmer for 40 min.
  - fr: Faites dorer la poitrine de porc en gros dés 10 min à sec, puis les oignons, l’ail, le céleri et les tomates 6 min dans sa graisse.
    en: Brown the pork belly in large dice for 10 min in a dry pan, then the onions, garlic, celery and tomatoes for 6 min in its fat.
  - fr: Videz la poêle dans les haricots, salez et laissez confire 55 min à petit feu, jusqu’à ce que la couenne fonde.
    en: Empty the pan into the beans, season and cook very gently for 55 min, until the rind is soft.
  - fr: Servez à la louche, avec les bâtons de manioc pour saucer.
    en: Ladle out, with the cassava sticks for wiping the plate.
