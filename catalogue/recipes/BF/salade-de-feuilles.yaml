title: {fr: Salade de moringa au koura-koura, en: Moringa salad with koura-koura}
summary:
  fr: Feuilles bouillies et refroidies, assaisonnées de tourteau d’arachide, vendues en boules l’après-midi.
  en: Boiled, cooled leaves dressed with peanut press cake, sold by the ball in the afternoon.
type: starter
servings: 4
minutes: 30
art: {vessel: calabash, plating: pool, base: salad dark_green, toppings: [tomato, onion, cucumber]}
ingredients:
  - 300 g moringa_leaves
  - 60 g kuli_kuli | koura-koura | koura-koura
  - 2 tomato
  - 0.5 cucumber
  - 3 spring_onion
  - 1 pinch chilli_powder
  - salt
steps:
  - fr: Faites bouillir le moringa 15 min, passez-le sous l’eau froide et essorez-le entre vos mains.
    en: Boil the moringa for 15 min, run it under cold water and wring it out in your hands.
  - fr: Écrasez le kuli-kuli en sable grossier avec le piment et du sel.
    en: Crush the kuli-kuli to coarse crumbs with the chilli powder and salt.
  - fr: Démêlez les feuilles dans cette poudre, puis ajoutez les tomates, le concombre et les oignons verts coupés fin.
    en: Tease the leaves apart in the crumbs, then add the finely cut tomatoes, cucumber and spring onions.
