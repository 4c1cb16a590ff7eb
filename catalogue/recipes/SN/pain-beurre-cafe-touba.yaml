title: {fr: Pain beurre et café Touba, en: "Bread, butter and café Touba"}
aliases: [ndékki, pain et café]
summary:
  fr: "Le petit-déjeuner de tous les jours à Dakar : un morceau de baguette beurrée et un café poivré bien sucré."
  en: Dakar’s everyday breakfast, a length of buttered baguette and a sweet, peppery coffee.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 15
frequency: everyday
occasions: [iftar, suhoor]
keeps: 0
art: {vessel: board, plating: beside, base: baguette, toppings: [butter]}
ingredients:
  - 1.5 baguette
  - 50 g butter
  - 35 g ground_coffee
  - 4 selim_pepper | inutile si le café est déjà épicé | not needed if the coffee is ready spiced
  - 700 ml water
  - 50 g sugar
steps:
  - fr: Mettez l’eau à bouillir. Pilez finement le poivre de Selim et mélangez-le au café moulu.
    en: Put the water on to boil. Pound the Selim pepper finely and mix it with the ground coffee.
  - fr: Faites passer l’eau bouillante sur ce mélange, dans un filtre, pendant 5 min, puis ajoutez le sucre.
    en: Drip the boiling water through this mixture in a filter for 5 min, then add the sugar.
  - fr: Partagez les baguettes, fendez chaque morceau et tartinez-le de beurre. Servez avec le café brûlant.
    en: Share out the baguettes, split each piece and spread it with butter. Serve with the coffee, piping hot.
