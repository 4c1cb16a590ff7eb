title: {fr: Madora, en: Madora}
aliases: [amacimbi, mopane worms]
summary:
  fr: Chenilles de mopane frites et croquantes, l’en-cas du Matabeleland après les pluies.
  en: Mopane caterpillars fried crunchy, the snack of Matabeleland after the rains.
type: snack
servings: 4
minutes: 65
frequency: sometimes
keeps: 2
art: {vessel: calabash, plating: pile, toppings: [roll dark_brown, chilli], finish: spice}
ingredients:
  - 130 g dried_caterpillars
  - 2 tbsp vegetable_oil
  - 2 pinch chilli_powder optional
  - salt
steps:
  - fr: Réhydratez les chenilles séchées 30 min à l’eau chaude et rincez-les.
    en: Plump the dried caterpillars in hot water for 30 min and rinse them.
  - fr: Faites-les bouillir 20 min dans un peu d’eau salée, jusqu’à évaporation complète.
    en: Boil them in a little salted water for 20 min, until it has all evaporated.
  - fr: Ajoutez l’huile et faites sauter 8 min, jusqu’à ce qu’elles craquent. Poudrez de piment.
    en: Add the oil and toss for 8 min, until they crunch. Dust with the chilli powder.
