title: {fr: Omelette-frites du tangana, en: Tangana omelette and chips}
summary:
  fr: L’assiette du soir des tanganas, ces gargotes à bancs de bois où tout sort de la même poêle.
  en: The evening plate at tanganas, the wooden-bench stalls where everything comes from one pan.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: sometimes
keeps: 0
goes_with: [sn-pain, sn-sauce-kaani]
art: {vessel: enamel, plating: beside, base: omelette, toppings: [chips, onion caramel, tomato]}
ingredients:
  - 900 g potato
  - 700 ml vegetable_oil for_frying
  - 2 onion | émincés | sliced
  - 1 tbsp vinegar
  - 8 egg
  - 0.5 tsp black_pepper
  - 2 tomato | en rondelles | sliced
  - 0.5 tsp salt | pour les œufs | for the eggs
  - 0.5 tsp salt | pour les frites | for the chips
steps:
  - fr: Taillez les pommes de terre en frites fines, séchez-les et faites-les frire dans l’huile à 175 °C, 10 min par fournée, jusqu’à ce qu’elles soient dorées.
    en: Cut the potatoes into thin chips, dry them and fry in the oil at 175 °C, 10 min per batch, until golden.
  - fr: Pendant ce temps, prélevez un peu d’huile et faites-y revenir les oignons 8 min dans une grande poêle ; déglacez au vinaigre.
    en: Meanwhile, take a little of the oil and fry the onions in a large pan for 8 min; splash in the vinegar.
  - fr: Battez les œufs avec le poivre et du sel, versez-les sur les oignons et cuisez 3 min à feu moyen. Quand l’omelette est presque prise, retournez-la à l’aide d’une assiette et laissez-la dorer 1 min.
    en: Beat the eggs with the pepper and salt, pour over the onions and cook over medium heat for 3 min. When the omelette is almost set, flip it with the help of a plate and brown it for 1 min.
  - fr: Faites-la glisser sur les frites salées et bordez de tomates.
    en: Slide it onto the salted chips and edge with the tomatoes.
