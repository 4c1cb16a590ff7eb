title: {fr: Sadza au lait caillé, en: Sadza with soured milk}
aliases: [sadza nemukaka wakakora, hodzeko]
summary:
  fr: Pâte de maïs brûlante et lait caillé froid, le déjeuner des grosses chaleurs d’octobre.
  en: Scalding maize meal and cold soured milk, lunch in the great heat of October.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 0
art: {vessel: calabash, plating: beside, base: ball, sauce: creamy cream, finish: sugar}
ingredients:
  - 320 g maize_flour
  - 1.1 l water
  - 1 l soured_milk | épais | thick
  - 2 tbsp sugar
steps:
  - fr: Délayez le tiers de la farine de maïs dans un peu de l’eau, froide, versez dessus le reste de l’eau, bouillante, et tournez jusqu’aux premières bulles. Laissez cuire à couvert 14 min à feu doux.
    en: Wet a third of the maize flour with a little of the water, cold, pour on the rest of the water, boiling, and stir until it bubbles. Cook, covered, for 14 min over low heat.
  - fr: Ajoutez le reste de la farine en l’écrasant contre la paroi, puis laissez 7 min à feu doux.
    en: Add the remaining flour, crushing it against the side, then leave over low heat for 7 min.
  - fr: Versez le lait caillé dans des bols, saupoudrez du sucre et émiettez-y le sadza au fur et à mesure.
    en: Pour the soured milk into bowls, sprinkle with the sugar and break the sadza into it as you eat.
