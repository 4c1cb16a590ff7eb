title: {fr: Kissar, en: Kissar}
aliases: [kissar de riz]
summary:
  fr: Crêpes très fines de riz et de mil fermentés, pliées en piles pour les sauces des jours de cérémonie.
  en: Very thin pancakes of fermented rice and millet, folded in stacks for the sauces of ceremonial days.
type: side
servings: 6
minutes: 35
frequency: sometimes
occasions: [ceremony, iftar]
keeps: 1
advance:
  hours: 10
  fr: Mélangez la farine de riz, la farine de mil, la levure et les deux tiers de l’eau, et laissez aigrir sous un couvercle.
  en: Mix the rice flour, millet flour, yeast and two thirds of the water, and leave to sour under a lid.
art: {vessel: basket, plating: pile, toppings: [round_pancake cream]}
ingredients:
  - 280 g rice_flour
  - 140 g millet_flour
  - 0.5 tsp dried_yeast
  - 750 ml water
  - 1 tbsp vegetable_oil
steps:
  - fr: Faites épaissir une louche de pâte 3 min sur le feu avec le reste de l’eau, puis reversez-la tiède dans le saladier. Les crêpes se déchireront moins.
    en: Thicken a ladle of batter over the heat for 3 min with the remaining water, then stir it back in when lukewarm. The pancakes will tear less.
  - fr: Frottez une plaque chaude d’un chiffon imbibé d’huile.
    en: Wipe a hot griddle with a cloth dipped in the oil.
  - fr: Versez un trait de pâte sur le bord et tirez-le aussitôt en voile avec une raclette.
    en: Pour a line of batter at the edge and at once drag it into a film with a scraper.
  - fr: Décollez après 1 min, sans retourner, dès que les bords se soulèvent. Empilez sous un linge.
    en: Peel off after 1 min, without turning, as soon as the edges lift. Stack under a cloth.
