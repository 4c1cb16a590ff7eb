title: {fr: Tartines au beurre de cacahuète et rooibos, en: Peanut butter bread and rooibos}
summary:
  fr: Pain bis, beurre de cacahuète et confiture, avec un rooibos au lait, avant l’école ou le taxi.
  en: Brown bread, peanut butter and jam with milky rooibos, before school or the taxi.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
frequency: everyday
keeps: 0
art: {vessel: plate, plating: pile, toppings: [sandwich tan]}
ingredients:
  - 10 slice sliced_bread | bis | brown
  - 90 g peanut_paste
  - 3 tbsp apricot_jam optional
  - 4 sachet rooibos
  - 900 ml water
  - 160 ml milk
steps:
  - fr: Laissez le rooibos infuser 5 min dans l’eau bouillante, puis ajoutez le lait.
    en: Let the rooibos draw in the boiling water for 5 min, then add the milk.
  - fr: Pendant ce temps, couvrez le pain de mie de pâte d’arachide et d’un voile de confiture, et assemblez les tranches deux à deux.
    en: Meanwhile, cover the bread with peanut paste and a scrape of jam, and press the slices together in pairs.
