title: {fr: Riz blanc, en: White rice}
aliases: [riz nature]
summary:
  fr: Du riz long cuit à l’eau, aux grains détachés, sur lequel on verse la sauce du jour.
  en: Long-grain rice cooked in water until the grains stand apart, ready for the day’s sauce.
type: side
servings: 4
minutes: 30
frequency: everyday
keeps: 1
art: {vessel: clay, plating: beside, base: rice white}
ingredients:
  - 360 g rice
  - 600 ml water
  - 0.5 tsp salt
steps:
  - fr: Frottez le riz entre vos mains dans plusieurs eaux, jusqu’à ce que la dernière reste claire, et égouttez-le.
    en: Rub the rice between your hands in several changes of water, until the last stays clear, and drain it.
  - fr: Faites bouillir l’eau mesurée avec le sel. Versez-y le riz, couvrez bien et laissez 15 min sur le plus petit feu.
    en: Boil the measured water with the salt. Tip in the rice, cover tightly and leave on the lowest heat for 15 min.
  - fr: Éteignez, attendez 5 min sans ouvrir, puis soulevez les grains à la fourchette.
    en: Turn off the heat, wait 5 min without opening, then lift the grains with a fork.
