title: {fr: Manioc et arachides grillées, en: Chikwangue with roasted peanuts}
summary:
  fr: Des tranches de chikwangue, une poignée d’arachides et une tisane de citronnelle, pour tenir jusqu’au soir.
  en: Slices of chikwangue, a handful of peanuts and lemongrass tea, to last until evening.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 15
frequency: everyday
keeps: 0
art: {vessel: leaf, plating: crown, base: sticks cream, toppings: [peanut]}
ingredients:
  - 3 cassava_stick | chikwangue achetée cuite | chikwangue, bought cooked
  - 120 g roasted_peanuts
  - 2 lemongrass
  - 1 l water
  - 2 tbsp sugar
steps:
  - fr: Faites bouillir la citronnelle 10 min dans l’eau, et réchauffez à côté les bâtons de manioc à la vapeur.
    en: Boil the lemongrass in the water for 10 min, and warm the cassava sticks in a steamer alongside.
  - fr: Déballez-les, tranchez-les et mangez chaque bouchée avec quelques arachides.
    en: Unwrap and slice them, and eat each mouthful with a few peanuts.
  - fr: Versez la tisane sur le sucre dans les gobelets.
    en: Pour the lemongrass water over the sugar in mugs.
