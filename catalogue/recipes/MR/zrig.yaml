title: {fr: Zrig, en: Zrig}
summary:
  fr: Lait caillé coupé d’eau et fouetté, présenté dans une écuelle de bois à quiconque arrive.
  en: Soured milk cut with water and whisked, offered in a wooden bowl to anyone who arrives.
type: drink
servings: 4
minutes: 5
frequency: everyday
occasions: [iftar, suhoor]
keeps: 0
art: {vessel: calabash, plating: pool, sauce: frothy white, toppings: []}
ingredients:
  - 450 ml soured_milk
  - 550 ml water | très fraîche | very cold
  - 40 g sugar
steps:
  - fr: Lissez le lait caillé avec le sucre dans un grand bol.
    en: Smooth the soured milk with the sugar in a large bowl.
  - fr: Ajoutez l’eau en fouettant 1 min, jusqu’à ce qu’une mousse se forme.
    en: Add the water, whisking for 1 min, until a foam forms.
  - fr: Faites circuler le bol aussitôt, avant que le mélange ne se sépare.
    en: Pass the bowl round at once, before it separates.
