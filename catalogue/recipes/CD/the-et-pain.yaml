title: {fr: Thé au lait et pain, en: Milky tea and bread}
aliases: [ti na mampa]
summary:
  fr: Un grand gobelet de thé au lait en poudre et du pain à la margarine, le matin de la plupart des Kinois.
  en: A big mug of tea with powdered milk, and bread with margarine, the morning meal of most of Kinshasa.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
frequency: everyday
keeps: 0
goes_with: [cd-mikate]
art: {vessel: cup, plating: pool, sauce: creamy tan}
ingredients:
  - 3 tsp black_tea
  - 1 l water
  - 60 g milk_powder
  - 4 tbsp sugar
  - 300 g baguette
  - 30 g margarine
steps:
  - fr: Faites bouillir l’eau, ajoutez le thé et laissez-le infuser 4 min à couvert.
    en: Boil the water, add the tea and let it draw for 4 min under a lid.
  - fr: Mettez le lait en poudre et le sucre dans les gobelets et filtrez le thé dessus en remuant.
    en: Spoon the milk powder and sugar into mugs and strain the tea over them, stirring.
  - fr: Tartinez la baguette de margarine et trempez-la au fur et à mesure.
    en: Spread the baguette with margarine and dip it as you go.
