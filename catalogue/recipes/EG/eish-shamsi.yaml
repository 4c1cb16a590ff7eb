title: {fr: Eich chamsi, en: Eish shamsi}
aliases: [pain du soleil, sun bread, عيش شمسي]
summary:
  fr: Le gros pain de Haute-Égypte, mis à lever au soleil, que l’on mange le matin avec du fromage blanc.
  en: Upper Egypt’s thick loaf, set to rise in the sun and eaten in the morning with white cheese.
type: breakfast
meals: [breakfast]
servings: 8
minutes: 140
frequency: regional
keeps: 3
freezes: true
advance:
  hours: 12
  fr: Délayez la levure avec un quart de la farine blanche et un tiers de l’eau, et laissez fermenter à couvert.
  en: Stir the yeast with a quarter of the plain flour and a third of the water, and leave covered to ferment.
art: {vessel: board, plating: beside, base: loaf tan, toppings: [cheese white]}
ingredients:
  - 400 g wheat_flour
  - 150 g wholemeal_flour
  - 380 ml water
  - 0.5 tsp dried_yeast
  - 1.5 tsp salt
  - 240 g fresh_cheese
steps:
  - fr: Battez le ferment 12 min avec le reste de farine et d’eau, le sel et presque toute la farine complète.
    en: Beat the ferment for 12 min with the remaining flour and water, the salt and most of the wholemeal flour.
  - fr: Posez des miches de 12 cm sur des planches poudrées du reste et laissez lever 1 h 30 au soleil ou au chaud.
    en: Set 12 cm loaves on boards dusted with the rest and let them rise for 1 h 30 in the sun or a warm spot.
  - fr: Incisez le pourtour avec une aiguille et enfournez 22 min à 240 °C (four préchauffé), jusqu’à obtenir une croûte épaisse.
    en: Score round the edge with a needle and bake in a preheated oven at 240 °C for 22 min, until thickly crusted.
  - fr: Rompez tiède et tartinez de fromage frais.
    en: Break while warm and spread with the fresh cheese.
