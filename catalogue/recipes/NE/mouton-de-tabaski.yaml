title: {fr: Mouton grillé de la Tabaski, en: Tabaski roast mutton}
aliases: [méchoui nigérien]
summary:
  fr: Le mouton que tout Niamey rôtit en croix autour de grands feux, ramené à une épaule et à un four.
  en: The mutton that all Niamey roasts on crossed poles round great fires, scaled down to a shoulder and an oven.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 205
festive: true
frequency: rare
occasions: [eid_adha]
keeps: 3
freezes: true
goes_with: [ne-lemou-hari]
starch: {side: sn-pain, dish: {fr: Mouton grillé de la Tabaski, en: Tabaski roast mutton}, alternatives: [ci-riz-blanc, ma-frites]}
art: {vessel: board, plating: beside, base: baguette, toppings: [chop, onion purple], finish: spice}
ingredients:
  - 1.6 kg lamb_shoulder
  - 5 clove garlic
  - 2 tsp ground_ginger
  - 2 tbsp peanut_oil
  - 3 tbsp suya_spice optional | yaji | yaji
  - 2 red_onion
  - 2 baguette for_starch
  - salt
steps:
  - fr: Entaillez profondément l’épaule de mouton et faites-y pénétrer l’ail pilé, le gingembre et du sel.
    en: Slash the lamb shoulder deeply and work in the pounded garlic, ginger and salt.
  - fr: Posez-la sur une grille au-dessus d’un plat et rôtissez-la 2 h 45 au four préchauffé à 150 °C, en la retournant et en l’enduisant d’huile de temps à autre.
    en: Set it on a rack over a tin and roast in a preheated oven at 150 °C for 2 h 45, turning and brushing with the oil now and then.
  - fr: Montez à 230 °C pendant 12 min, pour une surface sèche et craquante, puis laissez reposer 10 min.
    en: Go up to 230 °C for 12 min, for a dry, crackling surface, then rest for 10 min.
  - fr: Détachez la viande. Servez-la avec les épices à suya et les oignons crus en anneaux.
    en: Pull off the meat. Serve with the suya spice and raw onion rings.
  - fr: Présentez la baguette à côté.
    en: Serve the baguette alongside.
    for_starch: true
