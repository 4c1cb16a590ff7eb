title: {fr: Pudim de queijo, en: Pudim de queijo}
summary:
  fr: Flan dense au fromage frais des îles et au caramel, le dessert des repas de fête.
  en: A dense caramel pudding made with the islands’ fresh cheese, the dessert for festive meals.
type: dessert
servings: 8
minutes: 200
festive: true
frequency: sometimes
occasions: [christmas, ceremony]
keeps: 3
art: {vessel: plate, plating: pool, base: cake caramel, toppings: [], finish: syrup}
ingredients:
  - 280 g sugar
  - 200 ml water
  - 250 g fresh_cheese | ferme, râpé | firm, grated
  - 6 egg
steps:
  - fr: Faites un caramel avec un quart du sucre, 5 min à feu moyen, et tapissez-en un moule.
    en: Make a caramel with a quarter of the sugar, 5 min over medium heat, and coat a mould with it.
  - fr: Faites bouillir le reste du sucre et l’eau 6 min. Ajoutez le fromage frais hors du feu et laissez tiédir 10 min.
    en: Boil the remaining sugar and the water for 6 min. Add the fresh cheese off the heat and cool for 10 min.
  - fr: Incorporez les œufs battus, versez dans le moule et cuisez 45 min au bain-marie au four préchauffé à 170 °C, jusqu’à ce que le centre soit pris.
    en: Stir in the beaten eggs, pour into the mould and bake in a water bath in a preheated oven at 170 °C for 45 min, until the centre is set.
  - fr: Refroidissez 2 h avant de retourner sur un plat.
    en: Chill for 2 h before turning out onto a dish.
