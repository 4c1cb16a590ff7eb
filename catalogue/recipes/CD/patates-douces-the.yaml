title: {fr: Patates douces et thé au gingembre, en: Sweet potatoes with ginger tea}
summary:
  fr: Des patates cuites dans leur peau et un thé sucré, le matin, là où le pain est cher ou loin.
  en: Sweet potatoes boiled in their skins and sweet tea, for mornings where bread is dear or far away.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 30
frequency: everyday
keeps: 1
art: {vessel: enamel, plating: beside, base: tubers yellow}
ingredients:
  - 900 g sweet_potato | petites | small
  - 3 tsp black_tea
  - 15 g ginger
  - 1 l water
  - 3 tbsp sugar
steps:
  - fr: Brossez les patates douces, coupez-les en deux et faites-les bouillir 22 min, jusqu’à ce qu’une fourchette les traverse.
    en: Scrub and halve the sweet potatoes and boil them for 22 min, until a fork goes through.
  - fr: Pendant ce temps, faites frémir le gingembre écrasé 8 min dans l’eau mesurée. Éteignez, ajoutez le thé et le sucre et filtrez après 3 min.
    en: Meanwhile, simmer the bruised ginger for 8 min in the measured water. Switch off, add the tea and sugar and strain after 3 min.
  - fr: Égouttez les patates, que chacun pèle avec les doigts en buvant son thé.
    en: Drain the sweet potatoes, for everyone to peel by hand over their tea.
