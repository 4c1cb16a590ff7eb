title: {fr: Pain mayonnaise et thé au lait, en: Mayonnaise bread with milky tea}
summary:
  fr: Le tapalapa du boulanger, de la mayonnaise et un thé sucré, le matin ordinaire de Conakry.
  en: The baker’s tapalapa, mayonnaise and sweet tea, an ordinary morning in Conakry.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
frequency: everyday
occasions: [suhoor]
keeps: 0
art: {vessel: enamel, plating: pile, toppings: [sandwich]}
ingredients:
  - 1.5 baguette | ou tapalapa | or tapalapa
  - 4 tbsp mayonnaise
  - 8 g black_tea
  - 1 l water
  - 120 g condensed_milk
steps:
  - fr: Ébouillantez le thé avec l’eau et laissez-le foncer 4 min.
    en: Pour the boiling water over the tea and let it darken for 4 min.
  - fr: Mettez le lait concentré au fond des tasses, filtrez le thé dessus et remuez.
    en: Spoon the condensed milk into the cups, strain the tea over it and stir.
  - fr: Fendez les baguettes, enduisez-les de mayonnaise et refermez-les en appuyant.
    en: Split the baguettes, coat them with the mayonnaise and press them shut.
