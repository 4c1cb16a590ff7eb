title: {fr: Batbout, en: Batbout}
aliases: [mkhamer, toghrift, بطبوط, مخامر]
summary:
  fr: Petit pain moelleux qui gonfle à la poêle, ouvert le matin sur du beurre et du miel.
  en: A soft little bread that puffs up in the pan, opened in the morning for butter and honey.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 90
frequency: sometimes
occasions: [iftar, suhoor]
keeps: 2
freezes: true
goes_with: [ma-the-menthe]
art: {vessel: basket, plating: pile, toppings: [bun cream, butter]}
ingredients:
  - 230 g wheat_flour
  - 200 g fine_semolina
  - 2 tsp dried_yeast
  - 1 tsp salt
  - 270 ml water | tiède | warm
  - 35 g butter
  - 3 tbsp honey
steps:
  - fr: Travaillez la farine, la semoule, la levure, le sel et l’eau 10 min, jusqu’à ce que la pâte ne colle plus.
    en: Work the flour, semolina, yeast, salt and water for 10 min, until the dough no longer sticks.
  - fr: Abaissez-la à l’épaisseur d’un crayon, découpez des ronds avec un bol et laissez-les lever 50 min entre deux linges.
    en: Roll it pencil-thick, cut rounds with a bowl and let them rise between two cloths for 50 min.
  - fr: Posez-les dans une poêle sèche bien chaude et retournez-les dès les premières cloques. Cuisez 5 min en tout, en tournant, jusqu’à ce qu’ils gonflent comme des ballons.
    en: Put them in a hot dry pan and flip at the first blisters. Cook for 5 min in all, turning, until they balloon.
  - fr: Ouvrez-les tièdes et glissez-y le beurre et le miel.
    en: Open them while warm and slip in the butter and honey.
