title: {fr: Riz sauce courge, en: Rice with pumpkin sauce}
summary:
  fr: La courge qui mûrit sur les toits de paille, fondue en sauce douce après les récoltes.
  en: The pumpkin that ripens on thatched roofs, melted into a mild sauce after the harvest.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
art: {vessel: clay, plating: beside, base: rice, sauce: smooth orange, toppings: [pumpkin, smoked_fish]}
ingredients:
  - 800 g pumpkin | pelée, en cubes | peeled and cubed
  - 120 g smoked_catfish | sans arêtes | boned
  - 1 onion | haché | chopped
  - 2 tomato | hachées | chopped
  - 1 tbsp soumbala
  - 2 tbsp vegetable_oil
  - 500 ml water
  - 300 g rice
  - salt
steps:
  - fr: Faites suer l’oignon, les tomates et la courge 6 min dans l’huile.
    en: Sweat the onion, tomatoes and pumpkin in the oil for 6 min.
  - fr: Ajoutez l’eau, le soumbala et le silure fumé, couvrez et cuisez 22 min à feu moyen.
    en: Add the water, locust beans and smoked catfish, cover and cook over medium heat for 22 min.
  - fr: Pendant ce temps, cuisez le riz 15 min dans une grande casserole d’eau et laissez-le s’égoutter.
    en: Meanwhile, cook the rice in a big pan of water for 15 min and leave it to drain.
  - fr: Écrasez les deux tiers de la courge à la louche, salez et versez sur le riz.
    en: Crush two thirds of the pumpkin with the ladle, season and pour over the rice.
