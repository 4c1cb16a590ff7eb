title: {fr: Café au lait et pain du kiosque, en: Kiosk milky coffee and bread}
summary:
  fr: Le verre de café au lait concentré et la demi-miche beurrée qui commencent la journée à Ouagadougou.
  en: The glass of coffee with condensed milk and the buttered half loaf that start the day in Ouagadougou.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
frequency: everyday
occasions: [suhoor]
keeps: 0
same_as: ci-cafe-au-lait-pain-beurre
art: {vessel: cup, plating: pool, sauce: creamy caramel}
ingredients:
  - 1.5 baguette
  - 40 g margarine
  - 4 tsp instant_coffee
  - 150 g condensed_milk
  - 900 ml water
steps:
  - fr: Faites couler un doigt de lait concentré dans chaque verre et poudrez-le de café soluble.
    en: Run a finger of condensed milk into each glass and dust it with the instant coffee.
  - fr: Laissez une cuillère dans le verre, pour qu’il n’éclate pas, versez l’eau frémissante et tournez.
    en: Stand a spoon in the glass so that it does not crack, pour in the simmering water and stir.
  - fr: Donnez à chacun sa part de baguette, ouverte et garnie de margarine.
    en: Hand everyone a share of baguette, opened and spread with margarine.
