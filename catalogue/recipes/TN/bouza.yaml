title: {fr: Bouza, en: Bouza}
aliases: [bouza boufriwa, bouza jeljlane, بوزة]
summary:
  fr: Crème de sorgho enrichie de noisettes et de sésame, dégustée pendant les veillées du ramadan.
  en: A sorghum cream enriched with hazelnuts and sesame, enjoyed late on Ramadan nights.
type: dessert
servings: 6
minutes: 40
frequency: sometimes
occasions: [iftar]
keeps: 2
art: {vessel: bowl, plating: pool, sauce: creamy tan, toppings: [peanut brown], finish: sesame}
ingredients:
  - 120 g hazelnuts | grillées et pelées | roasted and skinned
  - 50 g sesame_seeds | grillées | toasted
  - 65 g sorghum_flour
  - 900 ml milk
  - 110 g sugar
  - 2 tsp rose_water
steps:
  - fr: Mixez le sésame et presque toutes les noisettes jusqu’à ce qu’ils rendent leur gras, délayez avec le lait et filtrez.
    en: Grind the sesame and nearly all the hazelnuts until they turn greasy, thin with the milk and strain.
  - fr: Ajoutez la farine de sorgho à froid, puis faites prendre 12 min sur feu doux, en remuant.
    en: Add the sorghum flour while cold, then thicken over low heat for 12 min, stirring.
  - fr: Versez le sucre et l’eau de rose, cuisez 4 min et répartissez en coupes. Concassez dessus les dernières noisettes.
    en: Add the sugar and rose water, cook for 4 min and share between dishes. Crush the last hazelnuts on top.
