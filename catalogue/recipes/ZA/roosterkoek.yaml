title: {fr: Roosterkoek, en: Roosterkoek}
aliases: [irostile, roosterbrood]
summary:
  fr: Petits pains cuits sur la grille, rayés de noir, beurrés tout chauds aux haltes du Karoo.
  en: Rolls baked on the grid, striped black and buttered hot at Karoo farm stalls.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 120
frequency: sometimes
keeps: 2
freezes: true
art: {vessel: board, plating: pile, sauce: smooth orange, toppings: [bun tan, butter]}
ingredients:
  - 420 g wheat_flour
  - 2 tsp dried_yeast
  - 2 tsp sugar
  - 1 tsp salt
  - 250 ml water
  - 40 g butter
  - 5 tbsp apricot_jam
steps:
  - fr: Travaillez 10 min la farine, la levure, le sucre, le sel et l’eau tiède en une pâte assez ferme pour ne pas couler entre les barreaux. Laissez-la lever 1 h.
    en: Work the flour, yeast, sugar, salt and lukewarm water for 10 min to a dough stiff enough not to sag between the bars. Let it rise for 1 h.
  - fr: Découpez des carrés aplatis et laissez-les regonfler 20 min sur un linge fariné.
    en: Cut flattened squares and let them puff up again on a floured cloth for 20 min.
  - fr: Posez-les sur une grille, au-dessus de braises douces, et cuisez 18 min en les tournant, jusqu’à ce qu’ils sonnent creux.
    en: Set them on a grid above gentle coals and cook for 18 min, turning, until they sound hollow.
  - fr: Ouvrez-les à la main et garnissez de beurre et de confiture d’abricots.
    en: Pull them open and fill with the butter and apricot jam.
