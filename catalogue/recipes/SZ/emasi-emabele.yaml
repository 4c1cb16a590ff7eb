title: {fr: Emasi emabele, en: Emasi emabele}
summary:
  fr: Sorgho cuit, broyé et mêlé de lait caillé, un repas frais pour les matinées chaudes.
  en: Cooked sorghum, crushed and mixed with soured milk, a cool meal for hot mornings.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 80
frequency: sometimes
keeps: 1
advance:
  hours: 8
  fr: Lavez le sorgho et couvrez-le d’eau pour la nuit.
  en: Wash the sorghum and cover it with water for the night.
art: {vessel: calabash, plating: beside, base: couscous brown, sauce: creamy white}
ingredients:
  - 240 g sorghum
  - 750 ml soured_milk
  - 1 pinch salt
steps:
  - fr: Faites bouillir le sorgho 55 min dans une eau renouvelée, avec le sel, jusqu’à ce qu’il soit tendre.
    en: Boil the sorghum in fresh water with the salt for 55 min, until tender.
  - fr: Égouttez-le, étalez-le 15 min pour le refroidir et écrasez-le grossièrement à la meule ou au robot.
    en: Drain it, spread it out for 15 min to cool and crush it coarsely on a stone or in a processor.
  - fr: Incorporez le lait caillé bien froid juste avant de manger.
    en: Fold in the cold soured milk just before eating.
