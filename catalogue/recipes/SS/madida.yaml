title: {fr: Madida de sorgho, en: Sorghum madida}
aliases: [medida]
summary:
  fr: Bouillie de sorgho à boire, enrichie de pâte d’arachide, que l’on donne aux enfants le matin.
  en: A drinking porridge of sorghum enriched with peanut paste, given to children in the morning.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: everyday
keeps: 1
art: {vessel: cup, plating: pool, base: porridge tan}
ingredients:
  - 160 g sorghum_flour
  - 1.3 l water
  - 3 tbsp peanut_paste
  - 4 tbsp sugar
  - 1 lime optional
steps:
  - fr: Mélangez à froid la farine de sorgho, la pâte d’arachide et un tiers de l’eau. Mettez le reste à bouillir.
    en: Mix the sorghum flour and peanut butter with a third of the water, cold. Put the rest on to boil.
  - fr: Réunissez les deux en tournant et laissez cuire 12 min à petit feu, jusqu’à ce que la bouillie voile la cuillère.
    en: Stir the two together and cook on a low flame for 12 min, until the porridge films the spoon.
  - fr: Ajoutez le sucre et un filet de citron vert, et servez dans des tasses.
    en: Add the sugar and a squeeze of lime, and serve in mugs.
