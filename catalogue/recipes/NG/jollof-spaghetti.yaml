title: {fr: Spaghettis jollof, en: Jollof spaghetti}
aliases: [jollof pasta]
summary:
  fr: Pâtes cuites directement dans la sauce rouge du jollof, ici sans viande, pour les soirs de semaine.
  en: Pasta cooked straight in the red jollof base, here without meat, for weeknights.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 2
goes_with: [ng-dodo]
art: {vessel: enamel, plating: crown, base: noodles rust, toppings: [pepper green, carrot, peas]}
ingredients:
  - 350 g spaghetti
  - 3 tomato
  - 1 red_pepper
  - 0.5 scotch_bonnet optional
  - 1 onion
  - 2 tbsp tomato_paste
  - 1 carrot | en petits dés | finely diced
  - 80 g peas
  - 3 tbsp vegetable_oil
  - 1 tsp curry_powder
  - 1 tsp thyme
  - 700 ml water | bouillante | boiling
  - salt
steps:
  - fr: Réduisez en purée les tomates, le poivron, l’oignon et le piment.
    en: Purée the tomatoes, red pepper, onion and Scotch bonnet.
  - fr: Dans une large marmite, faites frire cette purée 8 min à feu vif dans l’huile avec le concentré de tomate, le curry et le thym.
    en: In a wide pot, fry this purée in the oil over high heat for 8 min with the tomato purée, curry powder and thyme.
  - fr: Versez l’eau, salez et plongez-y les spaghettis cassés. Couvrez et cuisez 8 min à feu moyen en les décollant à la fourchette.
    en: Pour in the water, season and push in the broken spaghetti. Cover and cook over medium heat for 8 min, loosening it with a fork.
  - fr: Ajoutez la carotte et les petits pois pour 5 min, le temps que les pâtes boivent toute la sauce.
    en: Add the carrot and peas for 5 min, while the pasta soaks up all the sauce.
