title: {fr: Dabo kolo, en: Dabo kolo}
aliases: [dabo qolo]
summary:
  fr: Minuscules bouchées de pâte grillée, sucrées et piquantes, que l’on emporte en voyage.
  en: Tiny nuggets of toasted dough, sweet and hot, taken along on journeys.
type: snack
servings: 8
minutes: 65
frequency: sometimes
keeps: 7
art: {vessel: basket, plating: pile, toppings: [chickpeas caramel]}
ingredients:
  - 250 g wheat_flour
  - 2 tbsp sugar
  - 2 tsp berbere optional
  - 3 tbsp vegetable_oil
  - 120 ml water
  - 0.5 tsp salt
steps:
  - fr: Travaillez la farine, le sucre, le berbéré, l’huile, l’eau et le sel en une pâte dure. Laissez-la reposer 10 min.
    en: Work the flour, sugar, berbere, oil, water and salt into a hard dough. Rest it for 10 min.
  - fr: Roulez des cordons fins comme un crayon et coupez-les aux ciseaux en tronçons aussi longs que larges.
    en: Roll pencil-thin ropes and snip them with scissors into pieces as long as they are wide.
  - fr: Étalez sur une plaque et cuisez 20 min au four préchauffé à 180 °C, en secouant à mi-cuisson. Ils durcissent en refroidissant.
    en: Spread on a tray and bake in a preheated oven at 180 °C for 20 min, shaking halfway. They harden as they cool.
