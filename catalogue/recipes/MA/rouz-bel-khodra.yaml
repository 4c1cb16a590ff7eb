title: {fr: Riz aux légumes à la marocaine, en: Moroccan vegetable rice}
aliases: [rouz bel khodra, روز بالخضرة]
summary:
  fr: Riz jaune aux carottes, au poivron et aux petits pois, servi seul pour un dîner léger de semaine.
  en: Yellow rice with carrots, pepper and peas, served on its own as a light weeknight dinner.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 1
goes_with: [ma-salade-marocaine]
art: {vessel: plate, plating: crown, base: rice yellow, toppings: [pepper red, peas, carrot, olive]}
ingredients:
  - 320 g rice
  - 2 carrot | en très petits dés | very finely diced
  - 1 red_pepper | en dés | diced
  - 150 g peas
  - 1 onion | haché | chopped
  - 1 tsp turmeric
  - 1 tsp ground_ginger
  - 0.5 tsp cumin
  - 40 g green_olives optional | en rondelles | sliced
  - 3 tbsp olive_oil
  - 650 ml water | bouillante | boiling
  - salt
steps:
  - fr: Faites sauter l’oignon, les carottes et le poivron 4 min dans l’huile.
    en: Sauté the onion, carrots and red pepper in the oil for 4 min.
  - fr: Ajoutez le riz, le curcuma, le gingembre et le cumin, et tournez jusqu’à ce que chaque grain soit jaune.
    en: Add the rice, turmeric, ginger and cumin, and stir until every grain is yellow.
  - fr: Versez l’eau et les petits pois, salez, couvrez et cuisez 17 min à feu doux, jusqu’à absorption.
    en: Pour in the water and peas, season, cover and cook over low heat for 17 min, until absorbed.
  - fr: Soulevez le riz à la fourchette en y mêlant les olives.
    en: Lift the rice with a fork, mixing in the olives.
