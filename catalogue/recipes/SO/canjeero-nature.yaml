title: {fr: Canjeero nature, en: Plain canjeero}
aliases: [laxoox, lahoh nature]
summary:
  fr: Les crêpes fermentées du matin, laissées sans sucre ni gras pour éponger un bouillon ou un sauté.
  en: The morning’s fermented pancakes, left without sugar or fat to soak up a broth or a fry.
type: side
servings: 4
minutes: 30
frequency: everyday
keeps: 1
freezes: true
advance:
  hours: 8
  fr: Fouettez la farine de blé, la farine de sorgho, la levure et l’eau, couvrez et laissez fermenter.
  en: Whisk the wheat flour, sorghum flour, yeast and water, cover and leave to ferment.
art: {vessel: basket, plating: pile, toppings: [round_pancake beige]}
ingredients:
  - 240 g wheat_flour
  - 80 g sorghum_flour
  - 0.5 tsp dried_yeast
  - 550 ml water
  - 0.5 tsp salt
steps:
  - fr: Ajoutez le sel à la pâte et détendez-la d’un peu d’eau si elle ne coule plus.
    en: Add the salt to the batter and slacken it with a little water if it no longer pours.
  - fr: Sur une poêle antiadhésive chaude, étirez-en une louche en cercles de plus en plus larges.
    en: On a hot non-stick pan, draw a ladleful out in ever wider circles.
  - fr: Posez un couvercle et décollez la crêpe au bout de 2 min, dès que le dessus est mat. Continuez jusqu’à épuisement de la pâte.
    en: Put on a lid and lift off the pancake after 2 min, as soon as the top is matt. Carry on until the batter is used up.
