title: {fr: Niéleng, en: Nieleng}
aliases: [ñeleng, gneleng]
summary:
  fr: Brisures de mil cuites comme un riz avec du poisson fumé-séché, des légumes et de l’arachide, un déjeuner des campagnes.
  en: Millet grits cooked like rice with smoke-dried fish, vegetables and peanuts, a country lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: regional
keeps: 2
goes_with: [sn-beugueudj]
art: {vessel: enamel, plating: crown, base: couscous tan, toppings: [smoked_fish, pumpkin, carrot, okra]}
ingredients:
  - 320 g millet_grits
  - 3 tbsp peanut_oil
  - 2 onion | hachés | chopped
  - 3 tomato | écrasées | crushed
  - 1 tbsp soumbala
  - 850 ml water
  - 300 g pumpkin | en morceaux | in pieces
  - 2 carrot | fendues | split
  - 4 okra
  - 60 g peanut_flour
  - 120 g kethiakh | rincé, sans peau ni arêtes | rinsed, skinned and boned
  - salt
steps:
  - fr: Faites revenir les oignons et les tomates 8 min dans l’huile d’arachide. Ajoutez l’eau, le kéthiakh, le soumbala, le potiron, les carottes, les gombos et peu de sel, et cuisez 20 min.
    en: Fry the onions and tomatoes in the peanut oil for 8 min. Add the water, kethiakh, locust beans, pumpkin, carrots, okra and a little salt, and cook for 20 min.
  - fr: Pendant ce temps, lavez les brisures de mil et précuisez-les 15 min à la vapeur dans un linge fin, au-dessus de la marmite.
    en: Meanwhile, wash the millet grits and steam them in a thin cloth over the pot for 15 min.
  - fr: Retirez les légumes. Mêlez la poudre d’arachide au bouillon, puis le mil, et laissez gonfler 20 min à couvert sur feu très doux.
    en: Remove the vegetables. Stir the ground peanuts into the broth, then the millet, and let it swell, covered, on very low heat for 20 min.
  - fr: Aérez les grains à la fourchette et remettez les légumes dessus.
    en: Loosen the grains with a fork and put the vegetables back on top.
