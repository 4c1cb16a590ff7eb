title: {fr: Incwancwa, en: Incwancwa}
aliases: [Swazi sour porridge]
summary:
  fr: Bouillie de maïs que l’on a laissé surir, le petit-déjeuner vif des foyers swazis.
  en: Maize porridge left to sour before cooking, the sharp breakfast of Swazi homesteads.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 25
frequency: everyday
keeps: 1
advance:
  hours: 48
  fr: Couvrez la farine de maïs d’un tiers de l’eau dans un bocal propre et laissez-la fermenter à température ambiante. Elle doit sentir l’aigre ; jetez-la si elle moisit, change de couleur ou sent mauvais.
  en: Cover the maize flour with a third of the water in a clean jar and let it ferment at room temperature. It should smell cleanly sour; discard it if it is mouldy, discoloured or foul.
art: {vessel: clay, plating: pool, base: porridge white, finish: sugar}
ingredients:
  - 220 g maize_flour
  - 1.5 l water
  - 4 tbsp brown_sugar
steps:
  - fr: Chauffez le reste de l’eau jusqu’à gros bouillons.
    en: Heat the remaining water to a rolling boil.
  - fr: Ajoutez le maïs fermenté avec son liquide et remuez sans arrêt 4 min, le temps qu’il épaississe.
    en: Add the fermented maize with its liquid and stir non-stop for 4 min while it thickens.
  - fr: Cuisez encore 15 min à feu doux, à demi couvert, et saupoudrez chaque bol de sucre roux.
    en: Cook for 15 min more over low heat, half covered, and sprinkle each bowl with the brown sugar.
