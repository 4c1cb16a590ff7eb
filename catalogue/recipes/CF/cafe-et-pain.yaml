title: {fr: Café et pain de Bangui, en: Bangui coffee and bread}
summary:
  fr: Du robusta du pays bouilli à la casserole, très sucré, avec un morceau de pain et des arachides.
  en: Local robusta boiled in a pan and well sweetened, with a piece of bread and some peanuts.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 15
frequency: everyday
keeps: 0
art: {vessel: cup, plating: pool, sauce: clear dark_brown}
ingredients:
  - 4 tbsp ground_coffee
  - 900 ml water
  - 4 tbsp sugar
  - 1 baguette
  - 60 g roasted_peanuts optional
steps:
  - fr: Jetez le café moulu dans l’eau bouillante, laissez frémir 3 min, puis attendez 4 min hors du feu que le marc tombe.
    en: Throw the ground coffee into the boiling water, simmer for 3 min, then wait 4 min off the heat for the grounds to sink.
  - fr: Passez-le sur le sucre et servez avec la baguette et les arachides.
    en: Strain it on to the sugar and serve with the baguette and peanuts.
