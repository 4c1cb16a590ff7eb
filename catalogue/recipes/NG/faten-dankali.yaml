title: {fr: Faten dankali, en: Faten dankali}
aliases: [sweet potato porridge, potée de patates douces]
summary:
  fr: Patates douces fondues dans la tomate et le gingembre, un dîner simple du Nord, ici sans viande ni poisson.
  en: Sweet potatoes cooked down with tomato and ginger, a simple northern supper, here without meat or fish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: regional
occasions: [iftar]
keeps: 2
art: {vessel: bowl, plating: pool, base: tubers gold, sauce: smooth orange, toppings: [leaves, onion]}
ingredients:
  - 1.3 kg sweet_potato | à chair blanche | white-fleshed
  - 3 tomato
  - 1 onion
  - 1 scotch_bonnet optional
  - 10 g ginger
  - 3 tbsp palm_oil
  - 150 g amaranth_leaves
  - 550 ml water | chaude | hot
  - salt
steps:
  - fr: Râpez les tomates, l’oignon, le piment et le gingembre dans une marmite et faites-les revenir 5 min avec l’huile de palme.
    en: Grate the tomatoes, onion, Scotch bonnet and ginger into a pot and fry them with the palm oil for 5 min.
  - fr: Pendant ce temps, pelez les patates douces et coupez-les en petits cubes.
    en: Meanwhile, peel the sweet potatoes and cut them into small cubes.
  - fr: Ajoutez-les avec l’eau, salez, couvrez et faites bouillir 15 min, jusqu’à ce que leurs bords s’effritent.
    en: Add them with the water, season, cover and boil for 15 min, until their edges crumble.
  - fr: Remuez vigoureusement pour épaissir, ajoutez l’amarante ciselée et cuisez 3 min.
    en: Stir hard to thicken, add the shredded amaranth leaves and cook for 3 min.
