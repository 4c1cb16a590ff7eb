title: {fr: Complet poisson, en: Complet poisson}
aliases: [poisson complet, hout bel tastira, حوت بالتسطيرة]
summary:
  fr: Dorade grillée avec tastira de poivrons, œuf et frites, l’assiette des soirs d’été à La Goulette.
  en: Grilled bream with pepper tastira, egg and chips, the plate of summer evenings in La Goulette.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: sometimes
keeps: 0
goes_with: [tn-slata-mechouia]
art: {vessel: plate, plating: beside, base: fries, toppings: [fish, poached_egg, pepper green, lime yellow]}
ingredients:
  - 1.2 kg sea_bream | petites, vidées | small, gutted
  - 900 g potato | en frites | cut into chips
  - 3 green_pepper | fendus | split
  - 3 tomato | coupées en deux | halved
  - 4 egg
  - 2 clove garlic | pilé | pounded
  - 2 tsp cumin
  - 1 tsp caraway | moulu | ground
  - 1 lemon
  - 1 l vegetable_oil for_frying
  - salt
steps:
  - fr: Faites frire les poivrons 5 min dans l’huile à 175 °C et poêlez les tomates 5 min. Pelez-les et hachez-les avec l’ail, le carvi et du sel.
    en: Fry the green peppers in the oil at 175 °C for 5 min and pan-fry the tomatoes for 5 min. Peel and chop them with the garlic, caraway and salt.
  - fr: Essuyez les pommes de terre et faites-les frire 14 min par fournée dans la même huile, jusqu’à ce qu’elles soient dorées.
    en: Pat the potatoes dry and fry them in the same oil for 14 min per batch, until golden.
  - fr: Pendant ce temps, entaillez les dorades, frottez-les de cumin et de sel et grillez-les 6 min par face.
    en: Meanwhile, slash the sea bream, rub with the cumin and salt and grill for 6 min a side.
  - fr: Cuisez les œufs au plat 3 min et réunissez le tout sur chaque assiette avec du citron.
    en: Fry the eggs for 3 min and bring everything together on each plate with some lemon.
