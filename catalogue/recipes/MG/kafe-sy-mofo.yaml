title: {fr: Café et pain beurré, en: Coffee and buttered bread}
aliases: [kafe sy mofo dipaina]
summary:
  fr: Café passé à la chaussette et sucré au lait concentré, avec un morceau de baguette, avant de partir travailler.
  en: Coffee dripped through a cloth and sweetened with condensed milk, with a piece of baguette, before leaving for work.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 12
frequency: everyday
keeps: 0
art: {vessel: cup, plating: pool, sauce: creamy caramel, toppings: [bread_slice]}
ingredients:
  - 700 ml water
  - 4 tbsp ground_coffee
  - 5 tbsp condensed_milk
  - 1 baguette
  - 30 g butter
steps:
  - fr: Mettez le café moulu dans un filtre en tissu et versez lentement l’eau bouillante dessus. Repassez-le une seconde fois pour le corser.
    en: Put the ground coffee in a cloth filter and slowly pour the boiling water over it. Run it through a second time to make it stronger.
  - fr: Répartissez le lait concentré dans les tasses, remplissez de café et remuez.
    en: Share the condensed milk among the cups, fill with coffee and stir.
  - fr: Ouvrez la baguette, étalez-y le beurre et coupez-la en tronçons.
    en: Open the baguette, spread it with the butter and cut it into lengths.
