title: {fr: Pain omelette, en: Tangana omelette baguette}
summary:
  fr: Omelette aux oignons et aux dés de pomme de terre pliée dans le pain, servie dès l’aube dans les tanganas.
  en: An onion and diced potato omelette folded into bread, served from dawn at tangana stalls.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: everyday
occasions: [suhoor]
keeps: 0
goes_with: [sn-cafe-touba, sn-kinkeliba]
same_as: ci-pain-omelette
art: {vessel: enamel, plating: pile, toppings: [sandwich, onion caramel]}
ingredients:
  - 1 potato | en tout petits dés | very finely diced
  - 2 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 6 egg
  - 2 pinch black_pepper
  - 1 baguette
  - 2 tsp mustard
  - 0.5 tsp salt
steps:
  - fr: Faites sauter la pomme de terre 7 min dans l’huile à feu moyen, puis l’oignon avec elle 2 min.
    en: Fry the potato in the oil over medium heat for 7 min, then the onion with it for 2 min.
  - fr: Versez les œufs battus avec le poivre et du sel. Laissez prendre 4 min en soulevant les bords, puis pliez.
    en: Pour in the eggs, beaten with the pepper and salt. Let them set for 4 min, lifting the edges, then fold.
  - fr: Essuyez la poêle avec la mie de la baguette fendue, tartinez le pain de moutarde et logez-y l’omelette coupée en bandes.
    en: Wipe the pan with the inside of the split baguette, spread the bread with the mustard and tuck in the omelette, cut into strips.
