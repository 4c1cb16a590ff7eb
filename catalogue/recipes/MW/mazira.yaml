title: {fr: Mazira et nsima, en: Mazira and nsima}
aliases: [ndiwo za mazira]
summary:
  fr: Œufs durs frits puis mijotés à la tomate, le plat que l’on fait pour un visiteur imprévu.
  en: Boiled eggs fried, then simmered in tomato, the relish made for an unexpected visitor.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
starch: {side: mw-nsima, dish: {fr: Mazira, en: Mazira}, alternatives: [tz-wali-mweupe]}
art: {vessel: calabash, plating: beside, base: ball, sauce: chunky red, toppings: [egg]}
ingredients:
  - 8 egg
  - 2 tbsp vegetable_oil
  - 1 onion | émincé | sliced
  - 4 tomato | hachées | chopped
  - 300 g maize_flour for_starch
  - 1 l water for_starch | pour le nsima | for the nsima
  - salt
steps:
  - fr: Cuisez les œufs 9 min, écalez-les, essuyez-les et roulez-les 3 min dans l’huile chaude, jusqu’à ce qu’ils cloquent.
    en: Boil the eggs for 9 min, shell and dry them, and roll in the hot oil for 3 min, until blistered.
  - fr: Ajoutez l’oignon, les tomates et du sel, et laissez la sauce se faire 18 min à petit feu.
    en: Add the onion, tomatoes and salt, and let the sauce form over low heat for 18 min.
  - fr: Pendant ce temps, versez la farine de maïs en filet dans l’eau presque bouillante et remuez 18 min, pour un nsima tendre à servir avec les œufs.
    en: Meanwhile, trickle the maize flour into the nearly boiling water and stir for 18 min, for a soft nsima to serve with the eggs.
    for_starch: true
