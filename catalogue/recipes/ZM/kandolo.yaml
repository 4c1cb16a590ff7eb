title: {fr: Kandolo et arachides grillées, en: Kandolo with roasted groundnuts}
aliases: [kandolo, ifyumbu]
summary:
  fr: Patates douces rôties et arachides salées à la poêle, le petit-déjeuner des mois de récolte.
  en: Roast sweet potatoes and pan-salted peanuts, breakfast in the harvest months.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 50
frequency: everyday
keeps: 2
art: {vessel: basket, plating: pile, toppings: [cassava rust, peanut]}
ingredients:
  - 900 g sweet_potato | petites | small
  - 100 g raw_peanuts
  - 2 tbsp water
  - salt
steps:
  - fr: Enfouissez les patates douces lavées dans la cendre chaude, ou mettez-les au four préchauffé à 210 °C, pour 40 min ; elles doivent céder sous le pouce.
    en: Bury the washed sweet potatoes in hot ash, or put them in a preheated oven at 210 °C, for 40 min; they should give under your thumb.
  - fr: Pendant ce temps, remuez les arachides 10 min dans une poêle sèche, jusqu’à ce que leur peau craque.
    en: Meanwhile, stir the peanuts in a dry pan for 10 min, until their skins crack.
  - fr: Aspergez-les de l’eau bien salée, laissez-les blanchir en séchant et croquez-les avec les patates ouvertes.
    en: Splash with the well-salted water, let them dry white and crunch them with the split sweet potatoes.
