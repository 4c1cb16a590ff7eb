title: {fr: Katapa, en: Katapa}
summary:
  fr: Feuilles de manioc à l’huile de palme et nshima de manioc, le repas ordinaire du Luapula.
  en: Cassava leaves in palm oil with cassava nshima, the ordinary meal of Luapula.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: regional
keeps: 3
freezes: true
starch: {side: zm-nshima-ya-tute, dish: {fr: Katapa, en: Katapa}, alternatives: [zm-nshima]}
art: {vessel: calabash, plating: beside, base: ball beige, sauce: leafy dark_green orange}
ingredients:
  - 500 g cassava_leaves | pilées | pounded
  - 1 l water
  - 1 l water for_starch | pour le nshima | for the nshima
  - 3 tbsp palm_oil
  - 2 tomato | hachées | chopped
  - 1 onion | haché | chopped
  - 120 g maize_flour for_starch
  - 200 g cassava_flour for_starch
  - salt
steps:
  - fr: Laissez bouillir les feuilles de manioc 55 min dans l’eau, marmite ouverte, en en rajoutant si elles sèchent.
    en: Let the cassava leaves boil for 55 min in the water, pot uncovered, adding more if they dry out.
  - fr: Ajoutez l’huile de palme, les tomates, l’oignon et du sel, et cuisez 22 min, jusqu’à ce qu’elles ne crissent plus sous la dent.
    en: Add the palm oil, tomatoes, onion and salt, and cook for 22 min, until they no longer squeak between the teeth.
  - fr: Pendant ce temps, cuisez la farine de maïs 10 min dans l’eau, puis battez-y la farine de manioc 8 min, jusqu’à ce que la pâte s’étire.
    en: Meanwhile, cook the maize flour in the water for 10 min, then beat in the cassava flour for 8 min, until it stretches.
    for_starch: true
