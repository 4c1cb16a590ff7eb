title: {fr: Lekhotloane, en: Lekhotloane}
aliases: [Basotho pounded meat]
summary:
  fr: Mouton bouilli puis pilé dans son jus, servi les jours de fête, avec du chou et de la papa.
  en: Mutton boiled and pounded in its juices, served at feasts with cabbage and papa.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 180
festive: true
frequency: sometimes
occasions: [ceremony]
keeps: 3
freezes: true
goes_with: [za-beetroot-salad]
starch: {side: za-stywe-pap, dish: {fr: Lekhotloane, en: Lekhotloane}, alternatives: [za-samp, za-ujeqe]}
art: {vessel: clay, plating: beside, base: ball white, sauce: minced brown, toppings: [cabbage]}
ingredients:
  - 1.3 kg lamb
  - 1 onion
  - 600 g cabbage
  - 1 tbsp vegetable_oil
  - 500 g maize_flour for_starch
  - black_pepper
  - salt
steps:
  - fr: Mettez le mouton et l’oignon dans une marmite en fonte, couvrez d’eau, salez et laissez mijoter 2 h 30 à couvert, jusqu’à ce que la viande quitte l’os et qu’il reste peu de jus.
    en: Put the lamb and onion in an iron pot, cover with water, season and simmer, covered, for 2 h 30, until the meat leaves the bone and little liquid remains.
  - fr: Pendant ce temps, tournez la farine de maïs dans une fois et demie son volume d’eau bouillante et laissez cuire à couvert 30 min à feu doux.
    en: Meanwhile, stir the maize flour into one and a half times its volume of boiling water and cook, covered, for 30 min over low heat.
    for_starch: true
  - fr: Pendant ce temps, faites tomber le chou émincé 12 min dans l’huile, avec du sel.
    en: Meanwhile, wilt the shredded cabbage in the oil for 12 min, with salt.
  - fr: Retirez tous les os et pilez la viande dans la marmite avec le bout d’un rouleau.
    en: Remove every bone and pound the meat in the pot with the end of a rolling pin.
  - fr: Ajoutez du poivre et laissez-la reprendre son jus 10 min sur le feu. Servez avec le chou.
    en: Add black pepper and let it take up its juices over the heat for 10 min. Serve with the cabbage.
