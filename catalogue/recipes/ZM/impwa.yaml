title: {fr: Impwa, en: Impwa}
summary:
  fr: Petites aubergines blanches frites à la tomate, dont l’amertume relève le nshima de midi.
  en: Small white aubergines fried with tomato, whose bitterness lifts the midday nshima.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 3
starch: {side: zm-nshima, dish: {fr: Impwa, en: Impwa}, alternatives: [zm-nshima-ya-tute]}
art: {vessel: clay, plating: beside, base: ball, sauce: chunky orange, toppings: [aubergine cream, onion]}
ingredients:
  - 650 g african_aubergine | en quartiers | quartered
  - 3 tbsp vegetable_oil
  - 1 onion | émincé | sliced
  - 3 tomato | hachées | chopped
  - 1.1 l water for_starch | pour le nshima | for the nshima
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Dorez les faces coupées des aubergines africaines dans l’huile, 6 min.
    en: Brown the cut sides of the African aubergines in the oil for 6 min.
  - fr: Ajoutez l’oignon, les tomates et du sel, et laissez cuire à couvert 18 min à feu doux, jusqu’à ce qu’elles soient translucides.
    en: Add the onion, tomatoes and salt, and cover over low heat for 18 min, until they are translucent.
  - fr: Pendant ce temps, délayez le tiers de la farine de maïs dans l’eau, faites bouillir 10 min, puis travaillez-y le reste 8 min pour le nshima.
    en: Meanwhile, mix a third of the maize flour into the water, boil for 10 min, then work in the rest for 8 min for the nshima.
    for_starch: true
