title: {fr: Pepper chicken, en: Salone pepper chicken}
aliases: [peppeh chicken]
summary:
  fr: Poulet grillé sous une pâte d’arachide et de piment, vendu la nuit sur la plage de Lumley.
  en: Chicken grilled under a paste of peanut and hot pepper, sold at night on Lumley Beach.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: sometimes
keeps: 3
freezes: true
starch: {side: et-dabo, dish: {fr: Pepper chicken, en: Salone pepper chicken}, alternatives: [ci-riz-blanc, ng-dodo]}
art: {vessel: board, plating: beside, base: loaf, toppings: [drumstick rust, onion, lime]}
ingredients:
  - 900 g chicken_thigh
  - 70 g peanut_paste
  - 2 scotch_bonnet
  - 2 onion
  - 1 tomato
  - 2 lime
  - 1 stock_cube
  - 4 bread_roll for_starch
steps:
  - fr: Entaillez le poulet, arrosez-le du jus des citrons verts et grillez-le 20 min à feu modéré.
    en: Slash the chicken, douse with the lime juice and grill over moderate heat for 20 min.
  - fr: Pendant ce temps, mixez la pâte d’arachide, les piments, la tomate, le cube et la moitié des oignons, et cuisez 8 min à la casserole.
    en: Meanwhile, blend the peanut paste, Scotch bonnets, tomato, stock cube and half the onions, and cook in a saucepan for 8 min.
  - fr: Tartinez-en le poulet par couches et grillez encore 18 min, jusqu’à obtenir une croûte tachée de noir et un jus clair.
    en: Spread it on the chicken in layers and grill for 18 min more, until the crust is flecked black and the juices are clear.
  - fr: Servez avec les autres oignons, crus.
    en: Serve with the other onions, raw.
  - fr: Présentez les petits pains à côté.
    en: Serve the bread rolls alongside.
    for_starch: true
