title: {fr: Gizdodo, en: Gizdodo}
aliases: [dodo gizzard]
summary:
  fr: Gésiers et dés de plantain frits, enrobés de sauce au poivron, sur tous les buffets de réception.
  en: Fried gizzards and plantain cubes glazed in pepper sauce, a fixture of party buffets.
type: side
servings: 6
minutes: 90
frequency: sometimes
occasions: [ceremony]
keeps: 2
art: {vessel: bowl, plating: pool, sauce: chunky red, toppings: [plantain, meat brown, pepper red, pepper green]}
ingredients:
  - 600 g chicken_gizzard | nettoyés | cleaned
  - 3 ripe_plantain | pelées | peeled
  - 2 red_pepper
  - 1 green_pepper
  - 1 scotch_bonnet optional
  - 1 onion
  - 1 tsp thyme
  - 1 stock_cube
  - 500 ml vegetable_oil for_frying
  - salt
steps:
  - fr: Couvrez les gésiers d’eau et faites-les bouillir 45 min avec le thym et le cube. Coupez-les en deux et séchez-les bien.
    en: Cover the gizzards with water and boil for 45 min with the thyme and stock cube. Halve them and dry them well.
  - fr: Dans l’huile à 180 °C, faites frire les plantains en dés 5 min par fournée, puis les gésiers 4 min par fournée. Égouttez bien.
    en: In the oil at 180 °C, fry the diced plantains for 5 min per batch, then the gizzards for 4 min per batch. Drain well.
  - fr: Hachez les poivrons rouges, le piment et l’oignon et faites-les réduire 10 min dans un peu de cette huile.
    en: Chop the red peppers, Scotch bonnet and onion and cook them down for 10 min in a little of that oil.
  - fr: Ajoutez le poivron vert en dés, les gésiers et le plantain, salez et faites sauter 2 min sans écraser.
    en: Add the diced green pepper, gizzards and plantain, season and toss for 2 min without crushing.
