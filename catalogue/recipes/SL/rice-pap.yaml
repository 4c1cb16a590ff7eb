title: {fr: Pap de riz, en: Rice pap}
summary:
  fr: Bouillie à petites perles de riz et au citron vert, prise le matin et chaque soir de ramadan.
  en: A porridge of little rice pearls with lime, taken in the morning and on every evening of Ramadan.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 35
frequency: everyday
occasions: [iftar]
keeps: 1
art: {vessel: clay, plating: pool, base: porridge white, toppings: [lime]}
ingredients:
  - 220 g rice_flour
  - 1.3 l water
  - 60 g sugar
  - 2 lime
  - 1 pinch salt
steps:
  - fr: Faites tourner la farine de riz dans un grand bol en l’aspergeant d’un peu de l’eau, jusqu’à ce qu’elle se mette en perles.
    en: Swirl the rice flour in a wide bowl while flicking in a little of the water, until it gathers into pearls.
  - fr: Faites-les tomber, avec la farine restée libre, dans le reste d’eau bouillante salée.
    en: Drop them, along with any loose flour, into the rest of the water, boiling and salted.
  - fr: Cuisez 15 min à feu doux, jusqu’à ce qu’elles ne soient plus crayeuses, puis ajoutez le sucre et le jus des citrons verts.
    en: Cook on low for 15 min, until no longer chalky, then add the sugar and lime juice.
