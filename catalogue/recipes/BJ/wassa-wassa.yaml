title: {fr: Wassa-wassa, en: Wassa-wassa}
aliases: [couscous d’igname]
summary:
  fr: Couscous noir de farine d’igname, à l’huile d’oignon et au piment, mangé toute la journée dans le Nord.
  en: Black yam flour couscous with onion oil and chilli, eaten all day long in northern Benin.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: regional
keeps: 2
art: {vessel: enamel, plating: crown, base: couscous dark_brown, toppings: [cheese gold, onion, chilli]}
ingredients:
  - 360 g yam_flour | de cossettes | from dried chips
  - 240 g wagashi | en tranches | sliced
  - 2 onion
  - 4 tbsp vegetable_oil
  - 1 tsp chilli_powder optional
  - salt
steps:
  - fr: Aspergez la farine d’igname d’eau, peu à peu, en la roulant sous la paume jusqu’à former de petits grains.
    en: Sprinkle the yam flour with water, little by little, rolling it under your palm until small grains form.
  - fr: Cuisez-les 25 min à la vapeur ; ils noircissent. Lavez-les à l’eau froide en les égrenant, pour ôter l’amertume.
    en: Steam them for 25 min; they turn black. Wash them in cold water, breaking them apart, to take away the bitterness.
  - fr: Égouttez, salez et remettez 20 min à la vapeur.
    en: Drain, season and return to the steamer for 20 min.
  - fr: Pendant ce temps, faites rissoler le wagashi 5 min dans l’huile, puis les oignons émincés 8 min.
    en: Meanwhile, sizzle the wagashi in the oil for 5 min, then the sliced onions for 8 min.
  - fr: Versez huile et oignons sur les grains, ajoutez le wagashi et poudrez de piment.
    en: Pour the oil and onions over the grains, add the wagashi and dust with the chilli powder.
