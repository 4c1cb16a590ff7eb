title: {fr: Oodhingu, en: Oodhingu}
aliases: [eedingu]
summary:
  fr: Lanières de bœuf séchées au soleil, ramenées à la tendreté dans une sauce courte, avec l’oshifima.
  en: Sun-dried strips of beef, brought back to tenderness in a short gravy, with oshifima.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: sometimes
keeps: 3
freezes: true
starch: {side: na-oshifima, dish: {fr: Oodhingu, en: Oodhingu}, alternatives: [za-stywe-pap]}
art: {vessel: clay, plating: beside, base: ball grey, sauce: chunky dark_brown, toppings: [meat]}
ingredients:
  - 300 g dried_beef | nature | unspiced
  - 900 ml water
  - 1 onion | émincé | sliced
  - 2 tomato | râpées | grated
  - 3 tbsp vegetable_oil
  - 340 g millet_flour for_starch
  - salt
steps:
  - fr: Cassez le bœuf séché en bouts de la longueur d’un doigt, rincez-les et laissez-les mijoter 1 h dans l’eau.
    en: Snap the dried beef into finger lengths, rinse them and let them simmer in the water for 1 h.
  - fr: Quand il ne reste qu’un fond de jus, ajoutez l’huile, l’oignon et les tomates et cuisez 18 min. Ne salez qu’après avoir goûté.
    en: When only a little liquid remains, add the oil, onion and tomatoes and cook for 18 min. Add salt only after tasting.
  - fr: Pendant ce temps, battez l’oshifima 14 min à feu doux, avec la farine de mil et deux fois son volume d’eau bouillante.
    en: Meanwhile, beat the oshifima over low heat for 14 min, using the millet flour and twice its volume of boiling water.
    for_starch: true
