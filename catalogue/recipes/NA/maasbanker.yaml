title: {fr: Chinchard frit et pap, en: Fried horse mackerel and pap}
aliases: [maasbanker]
summary:
  fr: Le poisson bon marché de Walvis Bay, frit bien sec, avec une pâte de maïs pour le dîner.
  en: The cheap fish from Walvis Bay, fried good and dry, with maize pap for dinner.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 2
starch: {side: za-stywe-pap, dish: {fr: Chinchard frit, en: Fried horse mackerel}, alternatives: [na-oshifima, ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: mash white, toppings: [fish brown, tomato, onion]}
ingredients:
  - 1 l water for_starch
  - 300 g maize_flour for_starch
  - 800 g mackerel | vidés, à défaut de chinchards | gutted, in place of horse mackerel
  - 3 tbsp wheat_flour
  - 2 tsp paprika
  - 4 tbsp vegetable_oil
  - 2 tomato | en tranches | sliced
  - 1 onion | en rondelles | in rings
  - salt
steps:
  - fr: Roulez les maquereaux dans la farine de blé, le paprika et du sel. Faites-les frire dans l’huile 6 min par face.
    en: Roll the mackerel in the wheat flour, paprika and salt. Fry in the oil for 6 min a side.
  - fr: Pendant ce temps, salez l’eau, faites-la bouillir, mêlez-y la farine de maïs et laissez le pap étuver 20 min sous son couvercle.
    en: Meanwhile, salt the water, boil it, stir in the maize flour and let the pap steam under its lid for 20 min.
    for_starch: true
  - fr: Saisissez les tomates et l’oignon 3 min dans la poêle et couchez-les sur les poissons.
    en: Sear the tomatoes and onion in the pan for 3 min and drape them over the fish.
