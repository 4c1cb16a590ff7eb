title: {fr: Magoga, en: Magoga}
aliases: [sandes de frango]
summary:
  fr: Petit pain au poulet frit, au chou et à la mayonnaise, le « mata-bicho » des chauffeurs de taxi de Luanda.
  en: A roll with fried chicken, cabbage and mayonnaise, breakfast for Luanda’s taxi drivers.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 25
art: {vessel: board, plating: pile, toppings: [sandwich, cabbage, drumstick]}
ingredients:
  - 450 g chicken_breast
  - 3 clove garlic
  - 1 tsp paprika
  - 160 g cabbage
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
  - fr: Râpez le chou et assaisonnez-le du vinaigre et de la mayonnaise.
    en: Grate the cabbage and dress it with the vinegar and mayonnaise.
  - fr: Bourrez les petits pains de poulet et de salade.
    en: Stuff the bread rolls with chicken and slaw.
