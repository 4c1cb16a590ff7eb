title: {fr: Wasawasa, en: Wasawasa}
summary:
  fr: Semoule noire de farine d’igname cuite à la vapeur, un déjeuner de rue du pays dagomba.
  en: Black steamed grains of yam flour, a street lunch in Dagomba country.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: regional
keeps: 1
same_as: bj-wassa-wassa
art: {vessel: enamel, plating: crown, base: couscous dark_brown, toppings: [onion, tomato, cabbage], finish: spice}
ingredients:
  - 360 g yam_flour
  - 240 ml water
  - 2 onion | émincés | sliced
  - 4 tbsp peanut_oil
  - 1 tbsp suya_spice optional
  - 150 g cabbage | en fins rubans | finely shredded
  - 2 tomato | en dés | diced
  - salt
steps:
  - fr: Roulez la farine d’igname sous la paume, en ajoutant l’eau par petites giclées, jusqu’à obtenir des grains réguliers.
    en: Roll the yam flour under your palm, adding the water in small splashes, until it forms even grains.
  - fr: "Cuisez-les 20 min à la vapeur : ils noircissent. Rincez-les à l’eau froide en les séparant."
    en: "Steam them for 20 min: they turn black. Rinse in cold water, separating them."
  - fr: Salez et remettez 15 min à la vapeur, jusqu’à ce qu’ils soient rebondis.
    en: Season and steam again for 15 min, until springy.
  - fr: Pendant ce temps, faites frire les oignons dans l’huile d’arachide. Versez sur les grains et garnissez d’épices à suya, de chou et de tomates.
    en: Meanwhile, fry the onions in the peanut oil. Pour over the grains and top with the suya spice, cabbage and tomatoes.
