title: {fr: Boule de maïs, en: Maize boule}
summary:
  fr: La boule de maïs, ferme sous les doigts, courante à N’Djamena et autour du lac Tchad.
  en: The maize ball, firm to the fingers, common in N’Djamena and around Lake Chad.
type: side
servings: 4
minutes: 30
frequency: everyday
keeps: 1
art: {vessel: clay, plating: beside, base: ball cream}
ingredients:
  - 350 g maize_flour
  - 1.1 l water
steps:
  - fr: Préparez une bouillie légère avec l’eau et un tiers de la farine de maïs, et laissez-la bouillonner 7 min.
    en: Make a light gruel from the water and a third of the maize flour, and keep it bubbling for 7 min.
  - fr: Serrez-la avec le reste de farine en écrasant les grumeaux au bâton, 12 min à feu doux.
    en: Stiffen it with the remaining flour, crushing the lumps with a stick, for 12 min on low.
  - fr: Donnez-lui sa forme de dôme dans une calebasse humide.
    en: Give it its dome shape in a damp calabash.
