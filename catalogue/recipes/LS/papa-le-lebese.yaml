title: {fr: Papa le lebese, en: Papa le lebese}
summary:
  fr: La papa chaude émiettée dans du lait, le repas le plus simple du matin ou du soir.
  en: Hot papa broken into milk, the simplest meal for morning or evening.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 1
art: {vessel: clay, plating: pool, base: porridge white}
ingredients:
  - 280 g maize_flour
  - 750 ml water
  - 0.5 tsp salt
  - 900 ml milk
  - 2 tbsp sugar optional
steps:
  - fr: Dans l’eau qui bout avec le sel, tournez la farine de maïs au bâton jusqu’à obtenir un bloc, puis laissez-le 20 min sous le couvercle, à feu doux.
    en: In the water, boiling with the salt, stir the maize flour with a stick until it forms a block, then leave it under the lid on low heat for 20 min.
  - fr: Pendant ce temps, chauffez le lait sans le laisser monter.
    en: Meanwhile, heat the milk without letting it rise.
  - fr: Cassez la papa en morceaux dans des assiettes creuses, noyez-la de lait et sucrez pour les enfants.
    en: Break the papa into lumps in soup plates, drown it in milk and add sugar for the children.
