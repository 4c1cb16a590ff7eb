title: {fr: Poisson à la braise et plantain frit, en: Pescado a la brasa with fried plantain}
summary:
  fr: Poisson de mer grillé à l’ail, au persil et au citron, le repas des bords de plage de Bata et de Malabo.
  en: Sea fish grilled with garlic, parsley and lemon, the seafront meal of Bata and Malabo.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 1
art: {vessel: enamel, plating: pile, toppings: [fish, plantain, lime yellow]}
ingredients:
  - 1.2 kg red_snapper | vidé et écaillé | gutted and scaled
  - 4 clove garlic
  - 8 sprig parsley
  - 2 lemon
  - 0.5 scotch_bonnet optional
  - 1 onion
  - 6 tbsp vegetable_oil
  - 4 ripe_plantain
  - salt
steps:
  - fr: Pilez l’ail, le persil et du sel, puis détendez avec le jus de la moitié des citrons et un tiers de l’huile. Enduisez-en le vivaneau incisé et laissez-le 20 min au frais.
    en: Pound the garlic, parsley and salt, then slacken with the juice of half the lemons and a third of the oil. Coat the scored snapper and chill it for 20 min.
  - fr: Grillez-le sur la braise 9 min de chaque côté, jusqu’à ce que la chair soit blanche le long de l’arête.
    en: Grill it over coals for 9 min on each side, until the flesh is white along the backbone.
  - fr: Pendant ce temps, poêlez les plantains pelés et tranchés 10 min dans le reste d’huile.
    en: Meanwhile, pan-fry the peeled, sliced plantains for 10 min in the rest of the oil.
  - fr: Hachez l’oignon et le piment, arrosez-les du jus de citron restant et servez ce condiment à part.
    en: Mince the onion and Scotch bonnet, sprinkle them with the remaining lemon juice and serve this relish separately.
