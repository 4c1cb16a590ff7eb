title: {fr: Fondé, en: Fonde}
aliases: [fonde arraw]
summary:
  fr: Bouillie fluide à petites billes de mil, achetée au coin de la rue le matin ou à la tombée de la nuit.
  en: A runny porridge of little millet pearls, bought on the street corner in the morning or at dusk.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 25
frequency: everyday
occasions: [iftar, suhoor]
keeps: 1
goes_with: [sn-soow]
same_as: gm-mono
art: {vessel: bowl, plating: pool, base: porridge beige, toppings: []}
ingredients:
  - 200 g millet_pellets | fins | small
  - 1.3 l water
  - 60 g sugar
  - 1 sachet vanilla_sugar
  - 160 ml evaporated_milk
  - 1 pinch salt
steps:
  - fr: Quand l’eau salée bout à gros bouillons, égrenez-y les granulés de mil entre vos doigts.
    en: When the salted water is at a rolling boil, trickle in the millet pellets through your fingers.
  - fr: "Laissez cuire 18 min à feu moyen en tournant de temps en temps : les billes doivent flotter dans un liquide velouté."
    en: Cook over medium heat for 18 min, stirring from time to time; the pearls should float in a velvety liquid.
  - fr: Hors du feu, ajoutez le sucre et le sucre vanillé. Versez le lait concentré non sucré en spirale dans chaque bol.
    en: Off the heat, add the sugar and vanilla sugar. Swirl the evaporated milk into each bowl.
