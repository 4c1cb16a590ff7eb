title: {fr: Pain et café au lait, en: Bread and milky coffee}
summary:
  fr: La miche du matin et un grand verre de café très clair, le petit-déjeuner des familles pressées de Bamako.
  en: The morning loaf and a tall glass of very pale coffee, breakfast for Bamako families in a hurry.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
frequency: everyday
occasions: [suhoor]
keeps: 0
same_as: ci-cafe-au-lait-pain-beurre
art: {vessel: cup, plating: pool, sauce: creamy beige}
ingredients:
  - 1.5 baguette
  - 40 g margarine
  - 3 tsp instant_coffee
  - 60 g milk_powder
  - 50 g sugar
  - 1 l water
steps:
  - fr: Fouettez le lait en poudre dans l’eau froide, ajoutez le sucre et chauffez 6 min, jusqu’aux premiers frémissements.
    en: Whisk the milk powder into the cold water, add the sugar and heat for 6 min, until it just starts to tremble.
  - fr: Servez d’abord les enfants, puis dissolvez le café soluble dans ce qui reste.
    en: Serve the children first, then dissolve the instant coffee in what is left.
  - fr: Tartinez de margarine les baguettes coupées en tronçons, à tremper dans le verre.
    en: Cut the baguettes into lengths and spread them with the margarine, for dipping in the glass.
