title: {fr: Sawalé, en: Sawalé}
aliases: [bouillie de manioc à l’arachide]
summary:
  fr: Une bouillie de farine de manioc à l’arachide, douce et translucide, pour le matin.
  en: A porridge of cassava flour and peanut, mild and translucent, for the morning.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 25
frequency: everyday
keeps: 1
goes_with: [cf-makara]
art: {vessel: calabash, plating: pool, base: porridge beige}
ingredients:
  - 130 g cassava_flour
  - 80 g peanut_paste
  - 60 g sugar
  - 1.3 l water
steps:
  - fr: Battez la pâte d’arachide dans les trois quarts de l’eau et laissez-la bouillir 10 min à feu moyen.
    en: Beat the peanut paste into three quarters of the water and let it boil for 10 min on medium heat.
  - fr: Délayez la farine de manioc dans l’eau qui reste, versez en tournant et cuisez 8 min, jusqu’à ce que la bouillie devienne translucide.
    en: Mix the cassava flour with what water is left, stir it in and cook for 8 min, until the porridge turns translucent.
  - fr: Ajoutez le sucre et servez dans des gobelets.
    en: Add the sugar and serve in beakers.
