title: {fr: Imvungure, en: Imvungure}
aliases: [impungure]
summary:
  fr: Grains de maïs entiers et haricots bouillis des heures, le déjeuner des internats rwandais, avec un avocat.
  en: Whole maize kernels and beans boiled for hours, lunch in Rwandan boarding schools, with an avocado.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 165
frequency: everyday
keeps: 3
freezes: true
advance:
  hours: 12
  fr: Faites tremper le maïs sec d’un côté, les haricots rouges de l’autre.
  en: Soak the dried maize in one bowl and the kidney beans in another.
art: {vessel: enamel, plating: crown, base: beans yellow, toppings: [avocado, beans]}
ingredients:
  - 260 g dried_maize
  - 200 g kidney_beans
  - 4 spring_onion
  - 1 avocado optional
  - salt
steps:
  - fr: Faites bouillir le maïs seul 1 h dans une grande quantité d’eau.
    en: Boil the maize by itself for 1 h in plenty of water.
  - fr: Ajoutez les haricots égouttés, maintenez 10 min de forte ébullition, puis laissez cuire 1 h 20 en complétant l’eau.
    en: Add the drained beans, keep at a hard boil for 10 min, then cook for 1 h 20, topping up the water.
  - fr: Quand les grains de maïs s’ouvrent, salez, ajoutez les oignons verts et faites évaporer le jus 8 min.
    en: When the maize kernels split, season, add the spring onions and boil off the liquid for 8 min.
  - fr: Écrasez un quartier d’avocat dans chaque assiette chaude.
    en: Mash a wedge of avocado into each hot plateful.
