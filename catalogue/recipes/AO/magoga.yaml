title: {fr: Magoga, en: Magoga}
aliases: [sandes de frango]
summary:
  fr: Petit pain garni de poulet frit, de chou et de carotte à la mayonnaise, vendu dès le matin dans les rues de Luanda.
  en: A roll filled with fried chicken, cabbage and carrot in mayonnaise, sold from early morning in Luanda’s streets.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 30
frequency: sometimes
keeps: 0
art: {vessel: board, plating: pile, toppings: [sandwich, cabbage]}
ingredients:
  - 450 g chicken_breast
  - 3 clove garlic | écrasé | crushed
  - 1 tsp paprika
  - 160 g cabbage
  - 1 carrot
  - 1 tbsp vinegar
  - 3 tbsp mayonnaise
  - 3 tbsp vegetable_oil
  - 4 bread_roll
  - salt
steps:
  - fr: Ouvrez les blancs de poulet en escalopes et frottez-les d’ail, de paprika et de sel.
    en: Open the chicken breasts into escalopes and rub with the garlic, paprika and salt.
  - fr: Faites-les frire 10 min dans l’huile, jusqu’à ce qu’ils soient bien bruns et leur jus clair.
    en: Fry in the oil for 10 min, until well browned and the juices run clear.
  - fr: Râpez le chou et la carotte et assaisonnez-les avec le vinaigre et la mayonnaise.
    en: Grate the cabbage and carrot and dress them with the vinegar and mayonnaise.
  - fr: Effilochez le poulet et garnissez-en les petits pains, avec la salade.
    en: Shred the chicken and fill the bread rolls with it and the slaw.
