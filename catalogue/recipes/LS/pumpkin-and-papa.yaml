title: {fr: Potiron et papa, en: Pumpkin with papa}
aliases: [mokopu]
summary:
  fr: Le potiron d’automne, étuvé et écrasé à la margarine, pour un repas sans viande.
  en: Autumn pumpkin, steamed and mashed with margarine, for a meal without meat.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: sometimes
keeps: 3
freezes: true
starch: {side: za-stywe-pap, dish: {fr: Potiron écrasé, en: Mashed pumpkin}, alternatives: [ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: ball white, sauce: creamy orange, toppings: [pumpkin]}
ingredients:
  - 1.2 kg pumpkin | à chair sèche | dry-fleshed
  - 200 ml water
  - 40 g margarine
  - 2 tsp sugar optional
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Ôtez l’écorce et les graines du potiron, coupez-le en cubes et étuvez-le 22 min avec l’eau et du sel.
    en: Take the rind and seeds off the pumpkin, cube it and steam it in a closed pot with the water and salt for 22 min.
  - fr: Pendant ce temps, laissez la farine de maïs prendre en papa dans une fois et demie son volume d’eau bouillante, 22 min à couvert, en la retournant parfois.
    en: Meanwhile, let the maize flour set into papa in one and a half times its volume of boiling water, 22 min under a lid, turning it occasionally.
    for_starch: true
  - fr: Desséchez le potiron 5 min à feu vif et écrasez-le avec la margarine, et le sucre s’il est fade.
    en: Dry the pumpkin over high heat for 5 min and mash it with the margarine, and the sugar if it is bland.
