title: {fr: Bouillie de riz au pain de singe, en: Rice porridge with baobab}
aliases: [papa de arroz]
summary:
  fr: Des brisures de riz cuites très tendres, sucrées et acidulées de cabaceira, le fruit du baobab.
  en: Broken rice cooked very soft, sweetened and sharpened with cabaceira, the baobab fruit.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 30
frequency: everyday
occasions: [iftar, suhoor]
keeps: 1
art: {vessel: clay, plating: pool, base: porridge cream}
ingredients:
  - 200 g broken_rice
  - 1.4 l water
  - 30 g baobab_fruit_powder
  - 70 g sugar
  - 1 pinch salt
steps:
  - fr: Gardez un bol de l’eau et faites bouillir le reste avec le sel. Cuisez-y le riz brisé 22 min, à découvert, jusqu’à ce qu’il se défasse.
    en: Keep back a bowl of the water and boil the rest with the salt. Cook the broken rice in it, uncovered, for 22 min, until it falls apart.
  - fr: Dans le bol, fouettez la poudre de fruit de baobab et le sucre en une crème lisse.
    en: In the bowl, whisk the baobab fruit powder and sugar until smooth.
  - fr: Incorporez-la à la bouillie hors du feu et servez chaud.
    en: Stir this into the porridge off the heat and serve hot.
