title: {fr: Pain peul à l’œuf et thé, en: Fula bread with egg and tea}
aliases: [bread and mayonnaise]
summary:
  fr: Pain long garni de mayonnaise et d’œuf dur, avec un thé au lait concentré, comme aux échoppes du matin.
  en: A long loaf filled with mayonnaise and boiled egg, with condensed milk tea, as at the morning stalls.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 18
frequency: everyday
occasions: [suhoor]
keeps: 0
art: {vessel: enamel, plating: beside, base: baguette, toppings: [egg]}
ingredients:
  - 1.5 baguette | ou pain peul | or Fula bread
  - 4 egg
  - 4 tbsp mayonnaise
  - 4 sachet black_tea
  - 100 g condensed_milk
  - 1 l water | pour le thé | for the tea
  - salt
steps:
  - fr: Faites durcir les œufs 10 min et passez-les sous l’eau froide pour les écaler.
    en: Hard-boil the eggs for 10 min and run them under cold water to shell them.
  - fr: Pendant ce temps, infusez le thé 4 min dans l’eau bouillante et sucrez-le au lait concentré.
    en: Meanwhile, brew the tea in the boiling water for 4 min and sweeten it with the condensed milk.
  - fr: Fendez des tronçons de baguette, enduisez-les de mayonnaise, écrasez-y les œufs à la fourchette et salez.
    en: Slit lengths of baguette, coat them with the mayonnaise, crush the eggs inside with a fork and season.
