title: {fr: "Pain, banane et café des îles", en: "Bread, banana and island coffee"}
aliases: [mata-bicho, pão com café]
summary:
  fr: Le mata-bicho des jours de travail, un petit pain beurré, une banane et du café noir bien sucré.
  en: The working day’s mata-bicho, a buttered roll, a banana and well-sweetened black coffee.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
frequency: everyday
keeps: 0
art: {vessel: plate, plating: pile, toppings: [bun gold, banana]}
ingredients:
  - 4 bread_roll
  - 30 g butter
  - 4 banana
  - 4 tbsp ground_coffee
  - 600 ml water
  - 2 tbsp sugar
steps:
  - fr: Retirez l’eau du feu dès qu’elle bout, remuez-y le café et laissez-le déposer 4 min.
    en: Take the water off the heat as soon as it boils, stir in the coffee and let it settle for 4 min.
  - fr: Passez-le dans un filtre en tissu et ajoutez le sucre.
    en: Pass it through a cloth filter and add the sugar.
  - fr: Ouvrez les petits pains, garnissez-les de beurre et mangez-les avec les bananes.
    en: Open the bread rolls, spread them with the butter and eat with the bananas.
