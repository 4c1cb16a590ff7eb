title: {fr: Batata fliou, en: Batata fliou}
aliases: [بطاطا فليو]
summary:
  fr: Ragoût de pommes de terre de Blida, sans viande, où la menthe du jardin remplace ici la menthe pouliot.
  en: Blida’s meatless potato stew, with garden mint standing in here for the usual pennyroyal.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: regional
keeps: 2
starch: {side: ma-pain-rond, dish: {fr: Batata fliou, en: Batata fliou}, alternatives: [dz-kesra-nature, dz-baguette]}
art: {vessel: clay, plating: pool, sauce: leafy rust, toppings: [potato, mint]}
ingredients:
  - 900 g potato | nouvelles, en quartiers | new, quartered
  - 1 bunch mint | effeuillée | leaves picked
  - 4 clove garlic
  - 1 dried_chilli optional
  - 2 tsp paprika
  - 1 tomato | râpée | grated
  - 3 tbsp olive_oil
  - 500 ml water
  - 200 g round_bread for_starch
  - salt
steps:
  - fr: Réduisez en pâte l’ail, le piment, le paprika et un tiers de la menthe avec du sel.
    en: Pound the garlic, chilli, paprika and a third of the mint to a paste with salt.
  - fr: Faites-la revenir 4 min dans l’huile avec la tomate, puis ajoutez les pommes de terre et l’eau.
    en: Fry it in the oil with the tomato for 4 min, then add the potatoes and water.
  - fr: Cuisez 22 min à feu moyen, couvercle entrouvert, jusqu’à ce qu’elles soient fondantes.
    en: Cook over medium heat for 22 min with the lid ajar, until very tender.
  - fr: Coupez le feu, ajoutez le reste de menthe hachée et laissez infuser 5 min.
    en: Turn off the heat, add the rest of the mint, chopped, and infuse for 5 min.
  - fr: Pendant ce temps, tranchez le pain pour la table.
    en: Meanwhile, slice the bread for the table.
    for_starch: true
