title: {fr: Pain omelette du kiosque, en: Kiosk omelette baguette}
aliases: [pain œuf]
summary:
  fr: Omelette fine à l’oignon glissée dans un morceau de baguette, avalée sur un tabouret avant le travail.
  en: A thin onion omelette slid into a length of baguette, eaten on a stool before work.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 15
frequency: everyday
keeps: 0
art: {vessel: enamel, plating: pile, toppings: [sandwich, tomato, onion]}
ingredients:
  - 6 egg
  - 1 onion
  - 1 tomato
  - 1 green_chilli optional
  - 4 tsp vegetable_oil
  - 300 g baguette
  - salt
steps:
  - fr: Hachez très fin l’oignon, la tomate et le piment et battez-les crus avec les œufs et du sel.
    en: Chop the onion, tomato and chilli very finely and beat them raw into the eggs with salt.
  - fr: Pour chaque personne, versez une part dans un peu d’huile très chaude et cuisez 2 min, en retournant dès que les bords frisent.
    en: For each person, pour a share into a little very hot oil and cook for 2 min, flipping when the edges frill.
  - fr: Ouvrez un tronçon de baguette, pressez-le sur l’omelette dans la poêle et refermez-le sur elle.
    en: Open a length of baguette, press it onto the omelette in the pan and close it around the filling.
