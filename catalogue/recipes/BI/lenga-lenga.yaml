title: {fr: Lenga-lenga, en: Lenga-lenga}
aliases: [irengarenga, ilenga lenga]
summary:
  fr: Amarante cuite sur des pommes de terre dans la même casserole, un repas de tous les jours au Burundi.
  en: Amaranth cooked on top of potatoes in the same pan, an everyday meal in Burundi.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
art: {vessel: enamel, plating: beside, base: tubers cream, sauce: leafy dark_green, toppings: [tomato]}
ingredients:
  - 600 g amaranth_leaves
  - 1.1 kg potato
  - 1 red_onion | émincé | sliced
  - 2 tomato
  - 1 bird_chilli optional
  - 3 tbsp palm_oil
  - 300 ml water
  - salt
steps:
  - fr: Faites revenir l’oignon 3 min dans l’huile de palme. Ajoutez les pommes de terre en petits cubes, l’eau et du sel, et cuisez 9 min à couvert.
    en: Fry the onion in the palm oil for 3 min. Add the potatoes in small cubes, the water and salt, and cook covered for 9 min.
  - fr: Empilez dessus l’amarante coupée, les tomates en tranches et le piment entier.
    en: Pile on the cut amaranth, sliced tomatoes and whole chilli.
  - fr: Couvrez et cuisez encore 10 min, jusqu’à ce que les pommes de terre soient tendres et l’eau absorbée. Retirez le piment et mélangez.
    en: Cover and cook for another 10 min, until the potatoes are tender and the water absorbed. Remove the chilli and mix.
