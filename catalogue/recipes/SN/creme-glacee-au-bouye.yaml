title: {fr: Crème glacée au bouye, en: Baobab ice pops}
aliases: [radi, crème bouye]
summary:
  fr: Glaces au pain de singe nouées en sachets, que les enfants achètent chez la voisine qui a un congélateur.
  en: Baobab ices knotted in little bags, which children buy from the neighbour who has a freezer.
type: dessert
servings: 8
minutes: 230
frequency: sometimes
keeps: 0
freezes: true
art: {vessel: enamel, plating: pile, toppings: [parcel cream, ice]}
ingredients:
  - 70 g baobab_fruit_powder
  - 700 ml water
  - 80 g milk_powder
  - 110 g sugar
  - 1 tsp vanilla_extract
steps:
  - fr: Mixez la poudre de fruit de baobab, le lait en poudre, le sucre, la vanille et l’eau 2 min.
    en: Blend the baobab fruit powder, milk powder, sugar, vanilla and water for 2 min.
  - fr: Versez à l’entonnoir dans de petits sachets à glace ou des moules étroits et fermez bien.
    en: Funnel into small ice-pop bags or narrow moulds and close well.
  - fr: Congelez à plat 3 h 30, puis coupez un coin pour déguster.
    en: Freeze flat for 3 h 30, then snip off a corner to eat.
