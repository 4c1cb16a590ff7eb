title: {fr: Funge et œufs en sauce tomate, en: Funge with eggs in tomato sauce}
aliases: [funge com ovo]
summary:
  fr: Œufs pochés dans une sauce tomate à l’oignon, ce que l’on sert avec le funge quand il n’y a ni viande ni poisson.
  en: Eggs poached in tomato and onion sauce, served with funge when there is neither meat nor fish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
frequency: everyday
keeps: 0
starch: {side: ao-funge, dish: {fr: Œufs en sauce tomate, en: Eggs in tomato sauce}, alternatives: [ci-riz-blanc, et-dabo]}
art: {vessel: enamel, plating: beside, base: mash grey, sauce: chunky red, toppings: [poached_egg]}
ingredients:
  - 6 egg
  - 5 tomato | concassées | chopped
  - 1 onion | émincé | sliced
  - 2 clove garlic | écrasé | crushed
  - 3 tbsp vegetable_oil
  - 200 ml water
  - 300 g cassava_flour for_starch
  - salt
steps:
  - fr: Faites revenir l’oignon et l’ail 4 min dans l’huile. Ajoutez les tomates, l’eau et du sel, et faites bouillir 10 min.
    en: Fry the onion and garlic in the oil for 4 min. Add the tomatoes, water and salt, and boil for 10 min.
  - fr: Pendant ce temps, fouettez la farine de manioc dans deux fois son volume d’eau bouillante et battez-la 10 min à feu doux.
    en: Meanwhile, whisk the cassava flour into twice its volume of boiling water and beat it for 10 min on low heat.
    for_starch: true
  - fr: Cassez les œufs un à un dans la sauce, couvrez et laissez-les prendre 6 min sans y toucher.
    en: Crack the eggs one by one into the sauce, cover and let them set for 6 min untouched.
  - fr: Servez avec le funge.
    en: Serve with the funge.
    for_starch: true
