title: {fr: Batata fliou, en: Batata fliou}
summary:
  fr: Ragoût printanier de Blida aux pommes de terre et à la menthe sauvage, ici remplacée par celle du jardin.
  en: Blida’s spring stew of potatoes and wild mint, made here with the garden kind.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
art: {vessel: clay, plating: pool, sauce: leafy rust, toppings: [potato, mint]}
ingredients:
  - 900 g potato | nouvelles, en quartiers | new, quartered
  - 1 bunch mint | effeuillée | leaves picked
  - 4 clove garlic
  - 1 dried_chilli
  - 2 tsp paprika
  - 1 tomato | râpée | grated
  - 3 tbsp olive_oil
  - 500 ml water
  - 200 g round_bread
  - salt
steps:
  - fr: Réduisez en pâte l’ail, le piment, le paprika et un tiers de la menthe avec du sel.
    en: Pound the garlic, chilli, paprika and a third of the mint to a paste with salt.
  - fr: Faites-la revenir 4 min dans l’huile avec la tomate, puis ajoutez les pommes de terre et l’eau.
    en: Fry it in the oil with the tomato for 4 min, then add the potatoes and water.
  - fr: Cuisez 22 min à feu moyen, couvercle entrouvert, jusqu’à ce que leurs arêtes s’émoussent.
    en: Cook over medium heat for 22 min with the lid ajar, until their edges blur.
  - fr: Coupez le feu, ajoutez le reste de menthe hachée et laissez infuser 5 min. Accompagnez du pain.
    en: Turn off the heat, add the rest of the mint, chopped, and infuse for 5 min. Accompany with the bread.
