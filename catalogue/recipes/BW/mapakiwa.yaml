title: {fr: Mapakiwa, en: Mapakiwa}
summary:
  fr: Petits pains levés cuits serrés dans une marmite en fonte, sous la braise ou au four, pour le thé du matin.
  en: Yeast buns baked close together in an iron pot, under coals or in the oven, for morning tea.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 145
frequency: sometimes
keeps: 3
freezes: true
goes_with: [za-rooibos]
art: {vessel: pot, plating: pile, toppings: [bun gold]}
ingredients:
  - 450 g wheat_flour
  - 1 sachet dried_yeast
  - 3 tbsp sugar
  - 1 tsp salt
  - 280 ml water | tiède | lukewarm
  - 2 tbsp vegetable_oil
steps:
  - fr: Pétrissez 10 min la farine, la levure, le sucre, le sel, l’eau et la moitié de l’huile. Couvrez la pâte et laissez-la doubler 1 h au chaud.
    en: Knead the flour, yeast, sugar, salt, water and half the oil for 10 min. Cover the dough and let it double somewhere warm for 1 h.
  - fr: Graissez une cocotte en fonte avec le reste de l’huile. Rangez-y la pâte en boules de la taille d’une mandarine, à peine espacées, et laissez-les gonfler 25 min.
    en: Grease an iron pot with the remaining oil. Arrange the dough in it in tangerine-sized balls, barely apart, and let them swell for 25 min.
  - fr: Posez le couvercle et enfournez 25 min à 200 °C (four préchauffé). Au feu de bois, placez quelques braises dessous et davantage sur le couvercle.
    en: Put on the lid and bake in a preheated oven at 200 °C for 25 min. On a wood fire, set a few coals underneath and more on the lid.
  - fr: Poursuivez 12 min, à découvert si vous cuisez au four, jusqu’à ce que les pains soient dorés et sonnent creux. Démoulez et séparez-les à la main.
    en: Continue for 12 min, uncovered if you are using the oven, until the buns are golden and sound hollow. Turn out and pull them apart.
