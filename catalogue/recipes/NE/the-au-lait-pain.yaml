title: {fr: Thé au lait et pain, en: Milky tea and bread}
aliases: [shayi da burodi]
summary:
  fr: Le grand gobelet de thé du mai shayi, le vendeur de thé du quartier, avec du pain beurré.
  en: A big mug of tea as the mai shayi, the neighbourhood tea seller, makes it, with buttered bread.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 15
frequency: everyday
occasions: [suhoor]
keeps: 0
same_as: bi-the-pain
art: {vessel: cup, plating: pool, sauce: frothy beige}
ingredients:
  - 8 g black_tea
  - 2 cloves
  - 1 l water
  - 60 g milk_powder
  - 50 g sugar
  - 1.5 baguette
  - 40 g margarine
steps:
  - fr: Faites frémir le thé et les clous de girofle 4 min dans l’eau.
    en: Simmer the tea and cloves in the water for 4 min.
  - fr: Filtrez sur le lait en poudre et le sucre, et battez à la fourchette jusqu’à ce que le dessus mousse.
    en: Strain onto the milk powder and sugar, and beat with a fork until the top foams.
  - fr: Accompagnez de morceaux de baguette tartinés de margarine.
    en: Serve with pieces of baguette spread with the margarine.
