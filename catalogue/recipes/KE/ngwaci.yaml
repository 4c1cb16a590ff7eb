title: {fr: Ngwaci et lait caillé, en: Ngwaci with soured milk}
aliases: [ngwaci, rabuon]
summary:
  fr: Patates douces étuvées dans leur peau et bol de lait caillé, un petit-déjeuner des campagnes.
  en: Sweet potatoes steamed in their skins with a bowl of soured milk, a country breakfast.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
art: {vessel: calabash, plating: pile, sauce: creamy white, toppings: [cassava yellow]}
ingredients:
  - 900 g sweet_potato
  - 350 ml water
  - 600 ml soured_milk
steps:
  - fr: Brossez les patates douces, ôtez les pointes et serrez-les dans une marmite avec l’eau.
    en: Scrub the sweet potatoes, trim the tips and pack them into a pot with the water.
  - fr: Fermez bien et cuisez 30 min à feu moyen, puis laissez le fond sécher 3 min pour que la peau caramélise.
    en: Cover tightly and cook over medium heat for 30 min, then let the pot dry for 3 min so the skins caramelise.
  - fr: Pelez-les à la main à table, entre deux gorgées de lait caillé frais.
    en: Peel them by hand at the table, between sips of cold soured milk.
