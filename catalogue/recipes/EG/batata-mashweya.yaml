title: {fr: Batata machwiya, en: Batata mashweya}
aliases: [patate douce rôtie, بطاطا مشوية]
summary:
  fr: Patates douces rôties jusqu’à caraméliser, comme dans les fours roulants des rues en hiver.
  en: Sweet potatoes roasted until they caramelise, as in the wheeled street ovens of winter.
type: snack
servings: 4
minutes: 80
frequency: sometimes
keeps: 2
art: {vessel: plate, plating: pile, toppings: [cassava orange], finish: syrup}
ingredients:
  - 4 sweet_potato
  - 2 tbsp honey optional
  - 0.5 tsp cinnamon optional
steps:
  - fr: Brossez les patates douces, piquez-les et posez-les sur une plaque chemisée.
    en: Scrub the sweet potatoes, prick them and set on a lined tray.
  - fr: Rôtissez-les 1 h au four préchauffé à 200 °C, jusqu’à ce qu’un sirop brun en suinte, puis laissez-les 15 min dans le four éteint.
    en: Roast in a preheated oven at 200 °C for 1 h, until brown syrup oozes out, then leave in the switched-off oven for 15 min.
  - fr: Fendez-les, ajoutez le miel et la cannelle et mangez à la cuillère.
    en: Split them, add the honey and cinnamon and eat with a spoon.
