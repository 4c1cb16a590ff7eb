title: {fr: Pastilla au lait, en: Milk pastilla}
aliases: [jawhara, ktefa, جوهرة, بسطيلة بالحليب]
summary:
  fr: Feuilles frites empilées avec une crème à la fleur d’oranger, le dessert des banquets de Fès.
  en: Fried pastry leaves stacked with orange blossom cream, the dessert of Fez banquets.
type: dessert
servings: 6
minutes: 90
festive: true
frequency: rare
occasions: [ceremony]
keeps: 0
goes_with: [ma-the-menthe]
art: {vessel: plate, plating: pile, sauce: creamy white, toppings: [round_pancake gold, almond], finish: sugar}
ingredients:
  - 8 brick_pastry
  - 650 ml milk
  - 35 g cornflour
  - 80 g sugar
  - 2 tbsp orange_blossom_water
  - 90 g almonds | grillées et concassées | toasted and crushed
  - 300 ml vegetable_oil for_frying
steps:
  - fr: Fouettez la fécule et le sucre dans le lait froid, puis faites épaissir 7 min à feu moyen, sans cesser de remuer. Ajoutez la fleur d’oranger et réfrigérez 1 h.
    en: Whisk the cornflour and sugar into the cold milk, then thicken over medium heat for 7 min, stirring all the time. Add the orange blossom water and chill for 1 h.
  - fr: Pendant ce temps, découpez des disques dans les feuilles de brick et faites-les blondir sans les superposer, 1 min par fournée, dans l’huile à 170 °C. Égouttez-les à plat.
    en: Meanwhile, cut discs from the brick pastry and fry them without overlapping in the oil at 170 °C for 1 min per batch, until pale gold. Drain them flat.
  - fr: Au moment de servir, lissez la préparation au fouet et montez les disques en étages, en nappant chacun et en le semant d’amandes.
    en: Just before serving, whisk the mixture smooth and stack the discs, spooning some over each and scattering it with almonds.
