title: {fr: Khwanya, en: Khwanya}
aliases: [khwanya wotendera, chitambe]
summary:
  fr: Feuilles de haricot longuement attendries, puis liées à l’arachide, un ndiwo de la saison des pluies.
  en: Bean leaves cooked until tender, then bound with peanut, a rainy-season relish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 2
freezes: true
same_as: ke-kunde
starch: {side: mw-nsima, dish: {fr: Khwanya, en: Khwanya}, alternatives: [mw-kondowole-nature]}
art: {vessel: calabash, plating: beside, base: ball, sauce: leafy khaki, toppings: [tomato]}
ingredients:
  - 500 g cowpea_leaves | ou feuilles de haricot | or bean leaves
  - 450 ml water
  - 2 tomato | pelées, hachées | peeled and chopped
  - 90 g peanut_flour
  - 1.1 l water for_starch | pour le nsima | for the nsima
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Ôtez les pétioles des feuilles de niébé et faites-les bouillir entières 22 min dans l’eau salée, jusqu’à ce qu’elles se déchirent sans résister.
    en: Take the stalks off the cowpea leaves and boil them whole in the salted water for 22 min, until they tear without resisting.
  - fr: Déposez les tomates et la poudre d’arachide sur le dessus, couvrez et laissez 5 min sans remuer.
    en: Place the tomatoes and ground peanuts on top, cover and leave unstirred for 5 min.
  - fr: Mélangez et finissez 10 min à tout petit feu.
    en: Mix, and finish for 10 min on a very small flame.
  - fr: Pendant ce temps, tournez le tiers de la farine de maïs dans l’eau jusqu’à ébullition. Après 10 min, ajoutez le reste et lissez le nsima 5 min.
    en: Meanwhile, stir a third of the maize flour in the water until it boils. After 10 min, add the rest and smooth the nsima for 5 min.
    for_starch: true
