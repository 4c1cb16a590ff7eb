title: {fr: Pain-boulettes, en: Meatball baguette}
summary:
  fr: Ragoût de petites boulettes et de petits pois servi dans du pain, le déjeuner debout des employés de Libreville.
  en: A stew of small meatballs and peas served in bread, the stand-up lunch of Libreville office workers.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: sometimes
keeps: 0
art: {vessel: board, plating: pile, sauce: smooth red, toppings: [sandwich, meatball]}
ingredients:
  - 400 g minced_beef
  - 1 onion
  - 2 clove garlic | écrasé | crushed
  - 8 sprig parsley
  - 1 tin tinned_tomatoes
  - 120 g peas
  - 1 tbsp vegetable_oil
  - 1.5 baguette
  - 0.75 tsp salt
steps:
  - fr: Ouvrez la baguette et prélevez un peu de mie. Malaxez-la avec le bœuf haché, l’ail, le persil et le sel, et roulez de petites boulettes.
    en: Open the baguette and pull out a little crumb. Knead it with the minced beef, garlic, parsley and the salt, and roll small meatballs.
  - fr: Faites-les dorer 5 min dans l’huile chaude avec l’oignon émincé.
    en: Brown them in the hot oil for 5 min with the sliced onion.
  - fr: Ajoutez les tomates et les petits pois et laissez réduire 14 min, jusqu’à ce que la viande ne soit plus rose.
    en: Add the tomatoes and peas and reduce for 14 min, until the meat is no longer pink.
  - fr: Garnissez le creux du pain de boulettes et de sauce.
    en: Fill the hollow of the bread with the meatballs and sauce.
