title: {fr: Harcha, en: Harcha}
aliases: [harsha, galette de semoule marocaine, حرشة]
summary:
  fr: Galette de semoule sablée cuite à la poêle, fendue et tartinée de jben au petit-déjeuner.
  en: A crumbly pan-cooked semolina cake, split and spread with fresh cheese at breakfast.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 45
frequency: everyday
occasions: [iftar, suhoor]
keeps: 2
freezes: true
goes_with: [ma-the-menthe]
art: {vessel: basket, plating: pile, toppings: [patty gold, cheese white]}
ingredients:
  - 360 g fine_semolina
  - 70 g butter | fondu | melted
  - 180 ml milk
  - 1 tbsp sugar
  - 2 tsp baking_powder
  - 0.5 tsp salt
  - 90 g fresh_cheese
steps:
  - fr: Réservez un peu de semoule. Sablez le reste entre les paumes avec le beurre, le sucre, la levure chimique et le sel.
    en: Set aside a little semolina. Rub the rest between your palms with the butter, sugar, baking powder and salt.
  - fr: Ajoutez le lait sans pétrir et laissez la pâte l’absorber 8 min.
    en: Add the milk without kneading and let the dough absorb it for 8 min.
  - fr: Tapotez-la à l’épaisseur d’un doigt sur la semoule réservée et découpez des disques.
    en: Pat it out finger-thick on the reserved semolina and cut rounds.
  - fr: Cuisez 7 min par face à feu assez doux dans une poêle épaisse, jusqu’à ce qu’ils soient tachés de brun. Fendez et garnissez de fromage frais.
    en: Cook for 7 min a side in a heavy pan over fairly low heat, until flecked with brown. Split and fill with the fresh cheese.
