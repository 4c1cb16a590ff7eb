title: {fr: Foie sauté aux oignons, en: Sautéed liver and onions}
summary:
  fr: Lanières de foie à la moutarde, saisies au kiosque et mangées avec une baguette.
  en: Strips of liver with mustard, flash-fried at the kiosk and eaten with a baguette.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 25
frequency: sometimes
keeps: 1
starch: {side: sn-pain, dish: {fr: Foie sauté aux oignons, en: Sautéed liver and onions}, alternatives: [ci-attieke-nature, ci-alloco-nature]}
art: {vessel: skillet, plating: beside, base: baguette, sauce: onion caramel, toppings: [meat dark_brown, tomato]}
ingredients:
  - 450 g beef_liver | en lanières | in strips
  - 3 onion | en rondelles | in rings
  - 1 tomato | en dés | diced
  - 1 tbsp mustard
  - 1 tbsp vinegar
  - 0.5 tsp black_pepper
  - 3 tbsp vegetable_oil
  - 300 g baguette for_starch
  - salt
steps:
  - fr: Séchez le foie, saupoudrez-le de poivre et saisissez-le 4 min dans l’huile très chaude. Sortez-le.
    en: Dry the liver, dust it with the black pepper and sear in the very hot oil for 4 min. Take it out.
  - fr: Faites revenir les oignons et la tomate 6 min dans les sucs.
    en: Fry the onions and tomato in the pan juices for 6 min.
  - fr: Déglacez avec le vinaigre, la moutarde et un peu d’eau. Remettez le foie 3 min, jusqu’à ce qu’il ne soit plus rosé.
    en: Deglaze with the vinegar, mustard and a little water. Return the liver for 3 min, until no longer pink.
  - fr: Salez seulement à la fin.
    en: Add salt only at the end.
  - fr: Servez aussitôt avec la baguette.
    en: Serve at once with the baguette.
    for_starch: true
