title: {fr: Lahoh au miel, en: Lahoh with honey}
aliases: [laxoox, lahooh]
summary:
  fr: Crêpes alvéolées au sorgho, arrosées de beurre clarifié et de miel chaque matin.
  en: Spongy sorghum pancakes, moistened with ghee and honey every morning.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 30
frequency: everyday
occasions: [suhoor]
keeps: 1
freezes: true
goes_with: [dj-the-au-lait]
advance:
  hours: 8
  fr: Battez la farine de blé, la farine de sorgho, la levure et l’eau, et laissez fermenter la nuit à couvert.
  en: Beat the wheat flour, sorghum flour, yeast and water, and leave covered to ferment overnight.
art: {vessel: enamel, plating: pile, toppings: [round_pancake beige], finish: syrup}
ingredients:
  - 150 g wheat_flour
  - 100 g sorghum_flour
  - 0.5 tsp dried_yeast
  - 430 ml water
  - 2 tbsp ghee
  - 3 tbsp honey
  - 0.5 tsp salt
steps:
  - fr: Ajoutez le sel à la pâte mousseuse et remuez-la pour la faire retomber.
    en: Add the salt to the frothy batter and stir to knock it back.
  - fr: Versez-en une petite louche sur une plaque chaude à peine graissée de ghee et étalez-la en colimaçon.
    en: Pour a small ladleful onto a hot griddle barely greased with ghee and swirl it outwards in a coil.
  - fr: "Laissez cuire à couvert 2 min : le dessus doit être sec et percé de trous, le dessous blond. Ne retournez pas."
    en: Cook, covered, for 2 min, until the top is dry and pitted and the underside pale gold. Do not turn.
  - fr: Empilez en arrosant du reste du ghee fondu et du miel.
    en: Stack, drizzling with the remaining melted ghee and the honey.
