title: {fr: "Pain, fromage frais et café", en: "Bread, fresh cheese and coffee"}
aliases: [pão com queijo e café]
summary:
  fr: Le petit pain du matin, du fromage de chèvre des îles et un café au lait, les jours où il ne reste pas de cachupa.
  en: A morning roll, island goat’s cheese and milky coffee, on days when there is no cachupa left.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
frequency: everyday
keeps: 0
art: {vessel: plate, plating: pile, toppings: [bun, cheese]}
ingredients:
  - 4 bread_roll
  - 200 g fresh_cheese | ferme | firm
  - 30 g ground_coffee
  - 500 ml water
  - 300 ml milk
  - 30 g sugar
steps:
  - fr: Versez l’eau frémissante sur le café moulu, dans un filtre, et laissez-le passer 4 min.
    en: Pour the simmering water over the ground coffee in a filter and let it drip for 4 min.
  - fr: Chauffez le lait avec le sucre et ajoutez-le au café.
    en: Heat the milk with the sugar and add it to the coffee.
  - fr: Taillez le fromage frais en tranches épaisses et garnissez-en les petits pains.
    en: Cut the fresh cheese into thick slices and fill the bread rolls with it.
