title: {fr: Igname bouillie et œufs brouillés, en: Boiled yam with scrambled eggs}
aliases: [igname omelette]
summary:
  fr: Tranches d’igname et œufs à la tomate, pour un dîner léger ou un matin de week-end.
  en: Yam slices and eggs with tomato, for a light dinner or a weekend morning.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 0
art: {vessel: clay, plating: beside, base: tubers white, sauce: minced yellow, toppings: [tomato, onion], finish: herbs}
ingredients:
  - 1 kg yam
  - 6 egg
  - 2 tomato | épépinées, en dés | seeded and diced
  - 1 onion | émincé | sliced
  - 6 sprig parsley
  - 2 tbsp vegetable_oil
  - salt
steps:
  - fr: Épluchez l’igname, détaillez-la en demi-lunes et cuisez-la 18 min à l’eau salée, jusqu’à ce qu’une fourchette y entre seule.
    en: Peel the yam, cut it into half-moons and boil in salted water for 18 min, until a fork slides in.
  - fr: Pendant ce temps, faites tomber l’oignon et les tomates 7 min dans l’huile à feu moyen.
    en: Meanwhile, let the onion and tomatoes collapse in the oil over medium heat for 7 min.
  - fr: Versez les œufs battus avec du sel et le persil haché. Remuez 3 min, pour de gros morceaux moelleux.
    en: Pour in the eggs, beaten with salt and the chopped parsley. Stir for 3 min into large, soft curds.
  - fr: Égouttez l’igname au dernier moment, car elle durcit vite, et couvrez-la d’œufs.
    en: Drain the yam at the last moment, as it firms up fast, and pile the eggs on top.
