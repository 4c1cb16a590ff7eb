title: {fr: Avocat aux crevettes, en: Avocado with prawns}
summary:
  fr: L’entrée des dîners dakarois, avec des crevettes du Saloum et une sauce rose pimentée.
  en: The starter at Dakar dinner parties, with Saloum prawns and a spicy pink sauce.
type: starter
servings: 4
minutes: 20
art: {vessel: plate, plating: pile, toppings: [avocado, prawn, lime]}
ingredients:
  - 250 g prawns
  - 2 avocado
  - 1 lime
  - 2 tbsp mayonnaise
  - 2 tsp ketchup
  - 1 pinch chilli_powder
  - salt
steps:
  - fr: Pochez les crevettes 3 min à l’eau salée, rafraîchissez-les et décortiquez-les.
    en: Poach the prawns in salted water for 3 min, cool them and peel.
  - fr: Enrobez-les de mayonnaise mêlée de ketchup, de piment et de la moitié du jus du citron vert.
    en: Coat them in the mayonnaise mixed with the ketchup, chilli and half the lime juice.
  - fr: Ouvrez les avocats, citronnez leur chair avec le reste du jus et remplissez le creux de crevettes.
    en: Halve the avocados, brush the flesh with the remaining juice and fill the hollows with prawns.
