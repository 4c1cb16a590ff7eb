title: {fr: Mangue verte pimentée, en: Green mango with chilli}
summary:
  fr: Lamelles de mangue acide au sel et au piment, grignotées à la récréation avant la pleine saison.
  en: Slivers of sour mango with salt and chilli, a schoolyard nibble before the season proper.
type: snack
servings: 4
minutes: 20
frequency: sometimes
keeps: 0
art: {vessel: enamel, plating: pile, toppings: [fruit_cubes light_green, lime], finish: spice}
ingredients:
  - 2 green_mango
  - 1 lime
  - 2 tsp sugar
  - 0.5 tsp chilli_powder
  - 0.5 tsp salt
steps:
  - fr: Lavez les mangues vertes pour ôter la sève, pelez-les et taillez-les en lamelles.
    en: Wash the sap off the green mangoes, peel them and cut into slivers.
  - fr: Secouez-les dans une boîte fermée avec le sel, le sucre, le piment et le jus du citron vert.
    en: Shake them in a closed tub with the salt, sugar, chilli and lime juice.
  - fr: Laissez dégorger 10 min et mangez-les encore croquantes.
    en: Let them weep for 10 min and eat while still crunchy.
