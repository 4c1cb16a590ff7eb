title: {fr: Poulet sauté et frites, en: Maquis sautéed chicken and chips}
aliases: [poulet sauté]
summary:
  fr: Poulet frit en petits morceaux puis roulé dans des oignons et des poivrons, l’autre grande commande du maquis.
  en: Chicken fried in small pieces then tossed with onions and peppers, the other big order at a maquis.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: sometimes
keeps: 1
goes_with: [ci-puree-de-piment]
art: {vessel: plate, plating: beside, base: fries, sauce: onion gold, toppings: [drumstick, pepper green, tomato]}
ingredients:
  - 1 kg chicken | en petits morceaux | in small pieces
  - 900 g potato
  - 750 ml vegetable_oil for_frying
  - 2 onion | émincés | sliced
  - 1 green_pepper | émincé | sliced
  - 2 tomato | en quartiers | in wedges
  - 3 clove garlic | pilées | pounded
  - 1 tbsp mustard
  - 0.5 tsp black_pepper
  - salt
steps:
  - fr: Assaisonnez le poulet de poivre et de sel. Pelez les pommes de terre, taillez-les en frites et séchez-les.
    en: Season the chicken with the black pepper and salt. Peel the potatoes, cut into chips and dry them.
  - fr: Faites frire les pommes de terre dans l’huile à 170 °C, 12 min par fournée. Égouttez-les et gardez-les au chaud.
    en: Fry the potatoes in the oil at 170 °C for 12 min per batch. Drain and keep them hot.
  - fr: Épongez le poulet et faites-le frire dans la même huile, 14 min par fournée, jusqu’à ce qu’il soit bien doré et que son jus soit clair.
    en: Pat the chicken dry and fry it in the same oil for 14 min per batch, until it is well browned and its juices run clear.
  - fr: Faites sauter oignons, ail, poivron et tomates 5 min dans un peu d’huile de friture. Ajoutez la moutarde, un trait d’eau et le poulet, remuez 3 min et servez avec les frites.
    en: Sauté the onions, garlic, green pepper and tomatoes for 5 min in a little frying oil. Add the mustard, a splash of water and the chicken, toss for 3 min and serve with the chips.
