title: {fr: Mbesses, en: Mbesses}
aliases: [mtaqba, kesra mbessa, مبسس]
summary:
  fr: Galette de semoule sablée au beurre, coupée en losanges et nappée de miel pour le café.
  en: A buttery, sandy semolina griddle cake, cut into diamonds and drizzled with honey at coffee time.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 40
frequency: sometimes
keeps: 3
freezes: true
art: {vessel: enamel, plating: pile, toppings: [diamond gold], finish: syrup}
ingredients:
  - 330 g fine_semolina
  - 90 g butter | fondu | melted
  - 1 tbsp sugar
  - 130 ml milk
  - 3 tbsp honey
  - 0.5 tsp salt
steps:
  - fr: Roulez la semoule entre vos mains avec le beurre, le sucre et le sel, puis laissez-la s’en imbiber 10 min.
    en: Roll the semolina between your hands with the butter, sugar and salt, then let it absorb for 10 min.
  - fr: Ajoutez le lait du bout des doigts, tassez en une plaque de 1 cm et découpez des losanges.
    en: Add the milk with your fingertips, press into a 1 cm slab and cut out diamonds.
  - fr: Piquez-les et dorez-les 6 min par face dans une poêle à feu doux.
    en: Prick them and brown in a pan over low heat for 6 min a side.
  - fr: Faites couler le miel dessus tant qu’ils sont chauds.
    en: Run the honey over them while they are hot.
