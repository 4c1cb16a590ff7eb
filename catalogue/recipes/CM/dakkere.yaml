title: {fr: Dakkéré, en: Dakkere}
aliases: [dakéré, dakere]
summary:
  fr: Granules de sorgho cuits à la vapeur et servis dans du lait caillé sucré, un en-cas peul du nord du pays.
  en: Steamed sorghum granules served in sweetened soured milk, a light Fulani meal from the north of the country.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 50
frequency: regional
occasions: [iftar, suhoor]
keeps: 1
art: {vessel: calabash, plating: pool, base: couscous tan, sauce: creamy white}
ingredients:
  - 200 g sorghum_flour
  - 110 ml water
  - 700 ml soured_milk
  - 50 g sugar
steps:
  - fr: Aspergez la farine de sorgho avec l’eau, petit à petit, en la roulant sous la paume jusqu’à former de petits grains.
    en: Sprinkle the sorghum flour with the water, a little at a time, rolling it under your palm until it forms small grains.
  - fr: Cuisez-les 20 min à la vapeur sur un linge. Ils foncent et perdent leur goût farineux.
    en: Steam them on a cloth for 20 min. They darken and lose their floury taste.
  - fr: Étalez-les, séparez les grains et laissez refroidir 15 min.
    en: Spread them out, separate the grains and cool for 15 min.
  - fr: Battez le lait caillé avec le sucre et versez-le dessus au dernier moment.
    en: Beat the soured milk with the sugar and pour it over at the last moment.
