title: {fr: Beid medahrag, en: Beid medahrag}
aliases: [beid mezaghlil, œufs roulés au ghee, بيض مدحرج]
summary:
  fr: Œufs durs roulés dans le ghee jusqu’à cloquer, le petit-déjeuner des villages.
  en: Hard-boiled eggs rolled in ghee until blistered, a village breakfast.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: everyday
occasions: [suhoor]
keeps: 0
art: {vessel: clay, plating: pile, toppings: [egg gold, cucumber], finish: spice}
ingredients:
  - 6 egg
  - 1.5 tbsp ghee
  - 0.5 tsp cumin
  - 1 cucumber | en bâtonnets | in sticks
  - 4 pita | ou pain baladi | or baladi bread
  - salt
steps:
  - fr: Cuisez les œufs 9 min à l’eau bouillante, écalez-les, séchez-les et piquez-les pour qu’ils n’éclatent pas.
    en: Boil the eggs for 9 min, shell and dry them, and prick them so that they do not burst.
  - fr: Faites-les rouler 4 min dans le ghee chaud en agitant la poêle, jusqu’à obtenir une peau dorée.
    en: Shake them around in the hot ghee for 4 min, until they have a golden skin.
  - fr: Poudrez de sel et de cumin et écrasez-les dans le pain pita, avec le concombre à croquer.
    en: Dust with salt and the cumin and crush into the pitta, with the cucumber to crunch.
