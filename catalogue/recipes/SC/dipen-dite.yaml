title: {fr: "Pain, fromage et thé vanillé", en: "Bread, cheese and vanilla tea"}
aliases: [dipen ek dite]
summary:
  fr: Le pain de la boutique, beurré et garni de fromage, avec un thé au lait à la vanille avant l’école ou le travail.
  en: Bread from the corner shop, buttered and filled with cheese, with milky vanilla tea before school or work.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
frequency: everyday
keeps: 0
art: {vessel: plate, plating: pile, toppings: [sandwich, cheese]}
ingredients:
  - 8 slice sliced_bread
  - 30 g butter
  - 100 g hard_cheese
  - 4 tsp black_tea
  - 800 ml water | bouillante | boiling
  - 0.5 tsp vanilla_extract
  - 4 tbsp milk_powder
  - 2 tbsp sugar
steps:
  - fr: Ébouillantez le thé noir avec l’eau et laissez-le devenir bien sombre, 4 min.
    en: Scald the black tea with the water and let it grow good and dark, 4 min.
  - fr: Pendant ce temps, tartinez le pain de beurre, râpez le fromage sur la moitié des tranches et fermez avec les autres.
    en: Meanwhile, spread the bread with the butter, grate the cheese over half the slices and close with the others.
  - fr: Mélangez le lait en poudre, le sucre et la vanille au fond des tasses, puis filtrez le thé dessus en remuant.
    en: Mix the milk powder, sugar and vanilla in the bottom of the cups, then strain in the tea, stirring.
