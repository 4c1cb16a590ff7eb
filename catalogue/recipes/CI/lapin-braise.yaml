title: {fr: Lapin braisé, en: Grilled rabbit}
summary:
  fr: Lapin d’élevage étuvé à la moutarde puis passé sur la braise, pour les sorties du dimanche.
  en: Farmed rabbit simmered with mustard then finished over coals, for Sunday outings.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
festive: true
frequency: rare
keeps: 2
goes_with: [ci-alloco, ci-puree-de-piment]
art: {vessel: plate, plating: beside, base: couscous cream, sauce: onion gold, toppings: [drumstick caramel, tomato]}
ingredients:
  - 1.1 kg rabbit | en quartiers | quartered
  - 2 tbsp mustard
  - 4 clove garlic
  - 3 spring_onion
  - 1 tsp black_pepper
  - 200 ml water
  - 3 tbsp vegetable_oil
  - 2 onion | émincés | sliced
  - 2 tomato | tranchées | sliced
  - 550 g attieke
  - salt
steps:
  - fr: Pilez l’ail, les oignons verts et le poivre, ajoutez la moutarde et du sel et enduisez-en le lapin.
    en: Pound the garlic, spring onions and black pepper, add the mustard and salt and smear over the rabbit.
  - fr: Étuvez-le 30 min à feu doux avec l’eau dans une cocotte fermée, pour que sa chair maigre ne sèche pas au gril.
    en: Simmer it with the water in a covered pot for 30 min on low, so that the lean meat will not dry out on the grill.
  - fr: Badigeonnez-le d’huile et grillez-le 15 min, jusqu’à ce qu’il soit bien marqué.
    en: Brush it with the oil and grill for 15 min, until well marked.
  - fr: Pendant ce temps, faites tomber les oignons et les tomates dans le jus de la cocotte. Versez sur le lapin et servez avec l’attiéké chauffé 5 min à la vapeur.
    en: Meanwhile, wilt the onions and tomatoes in the pot juices. Pour over the rabbit and serve with the attiéké, steamed for 5 min.
