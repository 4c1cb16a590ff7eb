title: {fr: Matemba frits, en: Fried matemba}
aliases: [bonya, usipa wouma]
summary:
  fr: Tout petits poissons séchés frits jusqu’à craquer, à peine enrobés de tomate, le ndiwo des fins de mois.
  en: Tiny dried fish fried until they crack and only just coated in tomato, the relish for the end of the month.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 2
goes_with: [mw-therere]
starch: {side: mw-nsima, dish: {fr: Matemba frits, en: Fried matemba}, alternatives: [mw-kondowole-nature]}
art: {vessel: clay, plating: beside, base: ball, sauce: onion rust, toppings: [small_fish brown]}
ingredients:
  - 140 g dried_small_fish
  - 4 tbsp vegetable_oil
  - 1 onion | en anneaux | in rings
  - 2 tomato | en petits dés | finely diced
  - 1 bird_chilli optional | haché | chopped
  - 1.2 l water for_starch | pour le nsima | for the nsima
  - 340 g maize_flour for_starch
  - salt
steps:
  - fr: Passez les petits poissons séchés à l’eau chaude, sans les laisser tremper, et séchez-les dans un linge.
    en: Swish the small dried fish through hot water, without letting them soak, and dry them in a cloth.
  - fr: Faites-les frire 7 min dans l’huile à feu moyen, jusqu’à ce qu’ils soient bruns et cassants.
    en: Fry them in the oil over medium heat for 7 min, until brown and brittle.
  - fr: Pendant ce temps, faites cuire 10 min dans l’eau une petite part de la farine de maïs, puis incorporez le reste et moulez le nsima à la louche.
    en: Meanwhile, cook a small part of the maize flour in the water for 10 min, then work in the rest and mould the nsima with a ladle.
    for_starch: true
  - fr: Ajoutez aux poissons l’oignon, les tomates, le piment et un peu de sel, et faites sauter 5 min, sans eau, pour qu’ils restent croquants.
    en: Add the onion, tomatoes, chilli and a little salt to the fish, and toss for 5 min, with no water, so that they stay crunchy.
