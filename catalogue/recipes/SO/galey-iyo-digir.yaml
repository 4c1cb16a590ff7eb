title: {fr: Cambuulo de maïs et de niébé, en: Maize and cowpea cambuulo}
aliases: [galey iyo digir]
summary:
  fr: Maïs concassé et niébé bouillis ensemble, arrosés d’huile de sésame, le souper des vallées du Shabelle et du Jubba.
  en: Cracked maize and cowpeas boiled together and dressed with sesame oil, supper in the Shabelle and Jubba valleys.
type: main
meals: [dinner]
servings: 4
minutes: 110
frequency: everyday
keeps: 3
freezes: true
goes_with: [so-shaah]
advance:
  hours: 8
  fr: Mettez le maïs concassé à tremper dès le matin.
  en: Put the samp to soak first thing in the morning.
art: {vessel: bowl, plating: pool, base: beans tan, toppings: [corn]}
ingredients:
  - 250 g samp
  - 180 g black_eyed_peas
  - 1.8 l water
  - 4 tbsp sesame_oil | non grillé | untoasted
  - 3 tbsp sugar optional
  - salt
steps:
  - fr: Égouttez le maïs et faites-le bouillir 45 min dans l’eau, à demi couvert.
    en: Drain the samp and boil it in the water for 45 min, half covered.
  - fr: Ajoutez le niébé rincé, faites bouillir fort 10 min, puis cuisez doucement 40 min, en remettant de l’eau si le fond sèche.
    en: Add the rinsed black-eyed beans, boil hard for 10 min, then cook gently for 40 min, adding water if the bottom dries.
  - fr: Quand tous les grains s’écrasent entre les doigts, salez et laissez partir le dernier liquide.
    en: When every grain crushes between the fingers, add salt and let the last liquid cook away.
  - fr: Servez tiède, luisant d’huile de sésame, avec le sucre à part.
    en: Serve warm, glossy with the sesame oil, with the sugar on the side.
