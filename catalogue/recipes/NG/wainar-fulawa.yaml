title: {fr: Wainar fulawa, en: Wainar fulawa}
aliases: [kalallaba, yar lallaba]
summary:
  fr: Fines galettes salées saisies à l’huile rouge, un en-cas du matin dans le Nord.
  en: Thin savoury pancakes sizzled in palm oil, a morning snack in the North.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 35
frequency: regional
keeps: 0
art: {vessel: enamel, plating: pile, toppings: [round_pancake orange, onion], finish: spice}
ingredients:
  - 250 g wheat_flour
  - 420 ml water
  - 1 onion
  - 0.5 scotch_bonnet optional
  - 3 tbsp palm_oil
  - 0.5 tsp ground_ginger
  - 0.75 tsp salt
steps:
  - fr: Délayez la farine dans l’eau salée jusqu’à obtenir une pâte fluide. Râpez-y l’oignon et le piment.
    en: Mix the flour with the salted water to a runny batter. Grate in the onion and Scotch bonnet.
  - fr: Chauffez un filet d’huile de palme dans une petite poêle et étalez-y une mince couche de pâte.
    en: Heat a trickle of the palm oil in a small pan and spread a thin layer of batter over it.
  - fr: Comptez 2 min par face à feu moyen, jusqu’à ce que les bords frisent, et recommencez.
    en: Allow 2 min a side over medium heat, until the edges frill, and repeat.
  - fr: Pliez les galettes et saupoudrez-les de gingembre mêlé de sel.
    en: Fold the pancakes and sprinkle them with the ginger mixed with salt.
