title: {fr: Sadza de sorgho, en: Sorghum sadza}
aliases: [sadza remapfunde, isitshwala samabele]
summary:
  fr: Un sadza rouge et un peu granuleux, courant au Matabeleland avec les gombos et les feuilles.
  en: A red, slightly grainy sadza, common in Matabeleland with okra and greens.
type: side
servings: 4
minutes: 25
frequency: regional
keeps: 0
same_as: tz-ugali-wa-mtama
art: {vessel: clay, plating: pool, base: ball rust}
ingredients:
  - 360 g sorghum_flour
  - 1 l water
steps:
  - fr: Fouettez à froid le tiers de la farine de sorgho dans l’eau, portez à ébullition et laissez mijoter 12 min sous un couvercle.
    en: Whisk a third of the sorghum flour into the cold water, bring to the boil and simmer beneath a lid for 12 min.
  - fr: Battez-y le reste en plusieurs fois, puis couvrez de nouveau 6 min à feu très doux avant de servir.
    en: Beat in the rest in several lots, then cover again for 6 min on very low heat before serving.
