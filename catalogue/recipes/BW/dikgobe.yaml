title: {fr: Dikgobe, en: Dikgobe}
summary:
  fr: Maïs concassé et niébé cuits jusqu’à se confondre, servis à tous les grands rassemblements.
  en: Samp and cowpeas cooked until they merge, served at every large gathering.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 115
frequency: everyday
occasions: [ceremony]
keeps: 3
freezes: true
advance:
  hours: 8
  fr: Recouvrez le maïs concassé d’eau et laissez-le jusqu’au matin.
  en: Cover the samp with water and leave it until morning.
art: {vessel: pot, plating: crown, base: beans beige, toppings: [beans brown]}
ingredients:
  - 270 g samp
  - 1.8 l water
  - 190 g black_eyed_peas
  - 2 tbsp vegetable_oil
  - salt
steps:
  - fr: Égouttez le maïs concassé et cuisez-le d’abord seul 40 min dans l’eau frémissante, à couvert.
    en: Drain the samp and give it a 40 min head start in the simmering water, with the lid on.
  - fr: Ajoutez le niébé, faites bouillir fort 10 min, puis laissez mijoter 50 min à couvert, jusqu’à ce que tous les grains soient tendres. Remuez de temps en temps et rajoutez de l’eau si le fond attache.
    en: Add the black-eyed beans, boil hard for 10 min, then simmer, covered, for 50 min, until both are soft. Stir now and then and add water if the bottom catches.
  - fr: Versez l’huile, salez et remuez 8 min, jusqu’à ce que l’amidon lie le tout.
    en: Pour in the oil, season and stir for 8 min, until the starch binds it all.
