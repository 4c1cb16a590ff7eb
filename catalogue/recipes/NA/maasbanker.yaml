title: {fr: Chinchard frit et pap, en: Fried horse mackerel and pap}
aliases: [maasbanker]
summary:
  fr: Le poisson bon marché de Walvis Bay, frit bien sec, avec une pâte de maïs pour le dîner.
  en: The cheap fish from Walvis Bay, fried good and dry, with maize pap for dinner.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
art: {vessel: clay, plating: beside, base: mash white, toppings: [fish brown, tomato, onion]}
ingredients:
  - 1 l water
  - 300 g maize_flour
  - 800 g mackerel | vidés, à défaut de chinchards | gutted, in place of horse mackerel
  - 3 tbsp wheat_flour
  - 2 tsp paprika
  - 4 tbsp vegetable_oil
  - 2 tomato | en tranches | sliced
  - 1 onion | en rondelles | in rings
  - salt
steps:
  - fr: Salez l’eau, faites-la bouillir, mêlez-y la farine de maïs et laissez le pap étuver 20 min sous son couvercle.
    en: Salt the water, boil it, stir in the maize flour and let the pap steam under its lid for 20 min.
  - fr: Pendant ce temps, roulez les maquereaux dans la farine de blé, le paprika et du sel. Faites-les frire dans l’huile 6 min par face.
    en: Meanwhile, roll the mackerel in the wheat flour, paprika and salt. Fry in the oil for 6 min a side.
  - fr: Saisissez les tomates et l’oignon 3 min dans la poêle et couchez-les sur les poissons, près du pap.
    en: Sear the tomatoes and onion in the pan for 3 min and drape them over the fish, next to the pap.
