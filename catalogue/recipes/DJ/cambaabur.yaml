title: {fr: Cambaabur, en: Cambaabur}
aliases: [cambaboor, ambaabur]
summary:
  fr: Crêpes jaunes aux épices, arrosées de lait caillé sucré, le petit-déjeuner du jour de l’Aïd.
  en: Yellow spiced pancakes under sweetened soured milk, breakfast on the day of Eid.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 135
festive: true
frequency: sometimes
occasions: [eid_fitr, eid_adha]
keeps: 1
goes_with: [dj-the-au-lait]
art: {vessel: enamel, plating: pile, sauce: creamy white, toppings: [round_pancake yellow], finish: sugar}
ingredients:
  - 0.5 onion
  - 1 clove garlic
  - 420 ml water | tiède | lukewarm
  - 200 g wheat_flour
  - 50 g millet_flour
  - 1 tsp dried_yeast
  - 0.5 tsp turmeric
  - 0.5 tsp cumin
  - 1 tsp nigella
  - 2 tbsp ghee | fondu | melted
  - 300 ml soured_milk
  - 3 tbsp sugar
  - 0.5 tsp salt
steps:
  - fr: Mixez l’oignon et l’ail avec l’eau, puis avec la farine de blé, la farine de mil, la levure, le curcuma, le cumin et le sel.
    en: Blend the onion and garlic with the water, then with the wheat flour, millet flour, yeast, turmeric, cumin and salt.
  - fr: Ajoutez la nigelle, couvrez et laissez lever 1 h 30 au chaud, jusqu’à ce que la pâte mousse.
    en: Add the nigella, cover and leave somewhere warm for 1 h 30, until the batter is frothy.
  - fr: Graissez une poêle d’un peu de ghee et chauffez-la à feu moyen. Versez-y une petite louche de pâte et étalez-la en spirale.
    en: Grease a pan with a little ghee and set it over medium heat. Pour in a small ladleful of batter and spread it in a spiral.
  - fr: Couvrez et cuisez 2 min, jusqu’à ce que le dessus soit sec et le dessous doré. Badigeonnez de ghee et empilez les crêpes au fur et à mesure.
    en: Cover and cook for 2 min, until dry on top and golden underneath. Brush with ghee and stack the pancakes as you go.
  - fr: Battez le lait caillé avec le sucre et versez-le sur les crêpes au moment de servir.
    en: Beat the soured milk with the sugar and pour it over the pancakes as you serve.
