title: {fr: Kisra, en: Kisra}
aliases: [kisra rahifa, كسرة]
summary:
  fr: Feuilles de sorgho fermenté, minces comme du papier, avec lesquelles on saisit les sauces du déjeuner.
  en: Paper-thin sheets of fermented sorghum, used to pick up the stews at lunch.
type: side
servings: 6
minutes: 45
frequency: everyday
keeps: 2
advance:
  hours: 24
  fr: Mélangez la farine de sorgho, la levure et les deux tiers de l’eau ; couvrez et laissez surir à température ambiante. Jetez la pâte si elle moisit.
  en: Mix the sorghum flour, yeast and two thirds of the water; cover and leave to sour at room temperature. Discard the batter if it grows mould.
art: {vessel: basket, plating: pile, toppings: [pancake beige]}
ingredients:
  - 300 g sorghum_flour
  - 1 pinch dried_yeast
  - 650 ml water
  - 70 g wheat_flour
  - 1 tbsp vegetable_oil
steps:
  - fr: "Fouettez la farine de blé et le reste d’eau dans la pâte fermentée : elle doit tout juste voiler la louche."
    en: "Whisk the wheat flour and remaining water into the fermented batter: it should only just film the ladle."
  - fr: Chauffez une large crêpière à feu moyen et passez-y un chiffon imbibé d’huile.
    en: Heat a wide flat griddle over medium heat and wipe it with a cloth dipped in the oil.
  - fr: Versez un trait de pâte au bord et tirez-le aussitôt en arcs avec une raclette, le plus finement possible.
    en: Pour a line of batter at the edge and sweep it across at once in arcs with a scraper, as thinly as possible.
  - fr: Au bout de 1 min, quand les bords se soulèvent, décollez la feuille sans la retourner. Empilez à mesure.
    en: After 1 min, when the edges lift, peel off the sheet without turning it. Stack as you go.
