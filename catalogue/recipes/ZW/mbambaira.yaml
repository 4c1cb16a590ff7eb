title: {fr: Mbambaira, en: Mbambaira}
aliases: [imbambayila, patates douces bouillies]
summary:
  fr: Patates douces cuites entières dans leur peau, qui remplacent le pain avec le thé pendant tout l’hiver.
  en: Sweet potatoes cooked whole in their skins, which replace bread with tea all winter.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
same_as: cd-patates-douces-the
art: {vessel: enamel, plating: pool, base: tubers purple}
ingredients:
  - 1 kg sweet_potato | de même taille | evenly sized
  - 800 ml water | pour le thé | for the tea
  - 3 tsp black_tea
  - 200 ml milk
  - salt
steps:
  - fr: Frottez les patates douces sous l’eau, coupez les bouts et mettez-les dans une marmite avec du sel et de l’eau à mi-hauteur.
    en: Scrub the sweet potatoes under water, cut off the ends and put them in a pot with salt and water to half their height.
  - fr: Couvrez et faites bouillir 30 min, jusqu’à ce que la peau se fende.
    en: Cover and boil for 30 min, until the skins crack.
  - fr: Pendant ce temps, faites infuser le thé noir dans l’eau mesurée, bouillante, et ajoutez le lait. Servez ensemble.
    en: Meanwhile, steep the black tea in the measured water, boiling, and add the milk. Serve together.
