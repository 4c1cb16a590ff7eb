title: {fr: Café au lait et tartines, en: Milky coffee with bread and jam}
aliases: [qahwa hlib, قهوة حليب]
summary:
  fr: Du café serré noyé de lait et de la baguette à la confiture, avant l’école ou le travail.
  en: Strong coffee drowned in milk and a baguette with jam, before school or work.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
frequency: everyday
keeps: 0
goes_with: [dz-croquets, dz-mouskoutchou]
art: {vessel: board, plating: beside, base: baguette, sauce: smooth orange, toppings: [butter]}
ingredients:
  - 1 baguette
  - 30 g butter | mou | soft
  - 4 tbsp apricot_jam
  - 25 g ground_coffee
  - 250 ml water
  - 600 ml milk
  - 4 tsp sugar optional
steps:
  - fr: Remplissez une cafetière italienne avec l’eau et le café et laissez-la 5 min sur feu moyen, jusqu’à ce qu’elle gargouille.
    en: Fill a stovetop coffee pot with the water and coffee and leave it over medium heat for 5 min, until it gurgles.
  - fr: Pendant ce temps, faites chauffer le lait et retirez-le dès qu’il commence à monter.
    en: Meanwhile, heat the milk and take it off as soon as it starts to rise.
  - fr: Ouvrez la baguette dans la longueur, étalez le beurre puis la confiture, et coupez en tartines.
    en: Open the baguette lengthways, spread on the butter and then the jam, and cut into portions.
  - fr: Versez le lait dans de grandes tasses, teintez de café celles des adultes et sucrez.
    en: Pour the milk into large cups, darken the adults’ with coffee and stir in the sugar.
