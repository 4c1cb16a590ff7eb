title: {fr: Calulu de poulet, en: Chicken calulu}
aliases: [calulu de galinha]
summary:
  fr: La version au poulet du grand ragoût de feuilles santoméen, préparée pour les réunions de famille.
  en: The chicken version of São Tomé’s great leaf stew, cooked for family gatherings.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 105
festive: true
frequency: sometimes
occasions: [ceremony]
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Calulu de poulet, en: Chicken calulu}, alternatives: [st-angu-de-banana, ao-farinha-torrada]}
art: {vessel: clay, plating: beside, base: rice, sauce: leafy dark_green orange, toppings: [drumstick, okra]}
ingredients:
  - 1.3 kg chicken | en morceaux | in pieces
  - 300 g kale | en fines lanières | finely shredded
  - 1 bunch watercress | haché | chopped
  - 2 aubergine | pelées, en cubes | peeled and cubed
  - 10 okra | en rondelles | sliced
  - 2 onion | hachés | chopped
  - 3 tomato | hachées | chopped
  - 6 tbsp palm_oil
  - 1 tsp grains_of_paradise | à défaut d’ossame | in place of ossame
  - 6 sprig scent_leaf
  - 1 bird_chilli optional
  - 2 tbsp wheat_flour
  - 1.2 l water
  - 450 g rice for_starch
  - salt
steps:
  - fr: Faites revenir le poulet salé 10 min dans l’huile de palme, puis laissez-le étuver 15 min sous les oignons, les tomates et les aubergines.
    en: Fry the salted chicken in the palm oil for 10 min, then let it steam for 15 min under the onions, tomatoes and aubergines.
  - fr: Ajoutez le chou kale, le cresson, les gombos, la maniguette écrasée, le piment et l’eau. Cuisez 55 min à petit feu, jusqu’à ce que les légumes ne se distinguent plus.
    en: Add the kale, watercress, okra, crushed grains of paradise, chilli and water. Cook on a low flame for 55 min, until the vegetables can no longer be told apart.
  - fr: Pendant ce temps, préparez le riz, 18 min à couvert dans deux fois son volume d’eau salée.
    en: Meanwhile, prepare the rice, 18 min under a lid in twice its volume of salted water.
    for_starch: true
  - fr: Versez dans le calulu la farine délayée à l’eau froide, ajoutez le basilic et laissez prendre 8 min. Rectifiez le sel.
    en: Pour the flour, slaked in cold water, into the calulu, add the scent leaf and let it thicken for 8 min. Adjust the salt.
  - fr: Servez avec le riz.
    en: Serve with the rice.
    for_starch: true
