title: {fr: Champignons à l’arachide, en: Mushrooms in groundnut sauce}
aliases: [obutiko, obutiko mu binyeebwa]
summary:
  fr: Petits champignons séchés qui parfument une sauce d’arachide, un mets recherché du Buganda, avec des patates douces.
  en: Small dried mushrooms scenting a groundnut sauce, a prized dish of Buganda, with sweet potatoes.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: sometimes
keeps: 3
freezes: true
starch: {side: rw-ibijumba, dish: {fr: Champignons à l’arachide, en: Mushrooms in groundnut sauce}, alternatives: [ug-matooke-nature, ug-kalo]}
art: {vessel: clay, plating: beside, base: tubers cream, sauce: creamy tan, toppings: [mushroom]}
ingredients:
  - 40 g dried_mushrooms
  - 140 g peanut_flour
  - 700 ml water
  - 3 spring_onion | hachés | chopped
  - 1 tomato | pelée, hachée | peeled and chopped
  - 1.1 kg sweet_potato for_starch
  - salt
steps:
  - fr: Couvrez les champignons séchés d’eau tiède pendant 20 min, puis frottez-les dans plusieurs eaux pour ôter le sable.
    en: Cover the dried mushrooms with warm water for 20 min, then rub them in several changes of water to remove the grit.
  - fr: Fouettez la poudre d’arachide dans l’eau mesurée et chauffez sans cesser de tourner, car elle déborde vite.
    en: Whisk the ground peanuts into the measured water and heat without ceasing to stir, as it soon boils over.
  - fr: Ajoutez les champignons, les oignons verts, la tomate et du sel. Laissez 35 min à tout petit feu, jusqu’à ce que la surface luise.
    en: Add the mushrooms, spring onions, tomato and salt. Leave for 35 min on the gentlest heat, until the surface glistens.
  - fr: Pendant ce temps, pelez les patates douces et laissez-les 30 min dans un panier vapeur.
    en: Meanwhile, peel the sweet potatoes and steam them for 30 min.
    for_starch: true
