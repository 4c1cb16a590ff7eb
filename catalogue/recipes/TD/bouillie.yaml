title: {fr: Bouillie tchadienne, en: Chadian bouillie}
aliases: [madidé, la bouillie]
summary:
  fr: Blé concassé, arachide et lait caillé en une bouillie chaude, pour les matins frais et la rupture du jeûne.
  en: Cracked wheat, peanut and soured milk in a hot porridge, for cool mornings and breaking the fast.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 35
frequency: everyday
occasions: [iftar, suhoor]
keeps: 1
goes_with: [td-fangassou]
art: {vessel: calabash, plating: pool, base: porridge cream}
ingredients:
  - 130 g bulgur | fin | fine
  - 60 g peanut_paste
  - 2 tbsp millet_flour
  - 250 ml soured_milk
  - 60 g sugar
  - 1.1 l water
steps:
  - fr: Faites cuire le boulgour 15 min dans les trois quarts de l’eau.
    en: Cook the bulgur for 15 min in three quarters of the water.
  - fr: Délayez la pâte d’arachide et la farine de mil dans le reste de l’eau. Versez dans la casserole et tournez 12 min.
    en: Mix the peanut butter and millet flour with the remaining water until smooth. Pour into the pan and stir for 12 min.
  - fr: Retirez du feu, ajoutez le sucre, puis le lait caillé battu, sans refaire bouillir.
    en: Take off the heat and add the sugar, then the beaten soured milk, without boiling again.
