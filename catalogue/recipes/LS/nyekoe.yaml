title: {fr: Nyekoe, en: Nyekoe}
summary:
  fr: Sorgho, haricots et potiron mijotés au chaudron, le plat des hivers de montagne.
  en: Sorghum, beans and pumpkin simmered in a cauldron, the dish of mountain winters.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 110
frequency: sometimes
keeps: 3
freezes: true
advance:
  hours: 8
  fr: Faites tremper ensemble les haricots rouges et le sorgho.
  en: Soak the kidney beans and sorghum together.
art: {vessel: pot, plating: pool, sauce: beans brown, toppings: [pumpkin, beans crimson]}
ingredients:
  - 220 g sorghum
  - 180 g kidney_beans
  - 500 g pumpkin
  - 2 tbsp vegetable_oil
  - 0.5 tsp black_pepper
  - salt
steps:
  - fr: Rincez les haricots et le sorgho, couvrez-les de trois fois leur volume d’eau et faites bouillir fort 10 min.
    en: Rinse the beans and sorghum, cover with three times their volume of water and boil hard for 10 min.
  - fr: Baissez le feu et laissez 1 h 05 à demi couvert, jusqu’à ce que les grains commencent à s’ouvrir.
    en: Lower the heat and leave half covered for 1 h 05, until the grains begin to open.
  - fr: Ajoutez le potiron en petits dés, l’huile, le poivre et du sel et cuisez 25 min.
    en: Add the finely diced pumpkin, oil, black pepper and salt and cook for 25 min.
  - fr: Écrasez légèrement, pour que le potiron lie l’ensemble.
    en: Mash lightly, so the pumpkin binds it all.
