title: {fr: Chimodho, en: Chimodho}
aliases: [mupotohayi]
summary:
  fr: Pain de maïs au lait caillé, cuit en marmite à la campagne pour le thé du matin.
  en: Maize bread made with soured milk, baked in a pot in the countryside for morning tea.
type: breakfast
meals: [breakfast]
servings: 8
minutes: 60
frequency: everyday
keeps: 3
freezes: true
art: {vessel: pot, plating: pool, base: cake gold}
ingredients:
  - 280 g maize_flour
  - 450 ml soured_milk
  - 160 g wheat_flour
  - 70 g sugar
  - 1 tsp bicarbonate
  - 4 tbsp vegetable_oil
  - 0.5 tsp salt
steps:
  - fr: Laissez la farine de maïs boire le lait caillé 10 min, pendant que le four monte à 180 °C.
    en: Let the maize flour soak in the soured milk for 10 min while the oven heats to 180 °C.
  - fr: Ajoutez la farine de blé, le sucre, le bicarbonate, le sel et presque toute l’huile, sans trop mélanger.
    en: Add the wheat flour, sugar, bicarbonate, salt and nearly all the oil, without overmixing.
  - fr: Versez dans une cocotte huilée et enfournez 38 min, jusqu’à ce que la croûte se fende et que le centre soit sec.
    en: Turn into an oiled iron pot and bake for 38 min, until the crust cracks and the centre is dry.
