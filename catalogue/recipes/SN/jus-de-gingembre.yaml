title: {fr: Gingembre à l’ananas, en: Ginger and pineapple juice}
aliases: [jinjeer, ginger]
summary:
  fr: Le jus piquant des cérémonies, adouci d’ananas frais et servi à côté du bissap.
  en: The fiery juice of ceremonies, mellowed with fresh pineapple and served next to the bissap.
type: drink
servings: 6
minutes: 45
frequency: sometimes
occasions: [iftar, ceremony]
keeps: 3
freezes: true
same_as: ci-gnamakoudji
art: {vessel: glass, plating: pool, sauce: clear yellow, toppings: [ice, fruit_cubes yellow]}
ingredients:
  - 120 g ginger
  - 0.5 pineapple
  - 1.2 l water
  - 100 g sugar
  - 12 ice | en cubes | cubes
steps:
  - fr: Grattez le gingembre, pelez l’ananas et mixez-les avec la moitié de l’eau.
    en: Scrape the ginger, peel the pineapple and blend them with half the water.
  - fr: Pressez dans un linge, rincez la pulpe avec le reste de l’eau et pressez encore. Laissez l’amidon se déposer 30 min.
    en: Squeeze through a cloth, rinse the pulp with the remaining water and squeeze again. Let the starch settle for 30 min.
  - fr: Transvasez le jus clair, ajoutez le sucre et servez sur les glaçons.
    en: Pour off the clear juice, add the sugar and serve over the ice.
