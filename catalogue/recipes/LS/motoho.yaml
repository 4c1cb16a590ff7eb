title: {fr: Motoho, en: Motoho}
aliases: [motoho oa mabele]
summary:
  fr: Bouillie de sorgho aigrelette, assez fluide pour se boire, chaude le matin ou froide aux rassemblements.
  en: Tangy sorghum porridge, thin enough to drink, warm in the morning or cold at gatherings.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 30
frequency: everyday
keeps: 3
same_as: bw-motogo
advance:
  hours: 48
  fr: Mêlez la farine de sorgho à un tiers de l’eau, tiède. Couvrez et laissez au chaud jusqu’à ce que cela pétille et sente l’aigre, sans moisissure.
  en: Mix the sorghum flour with a third of the water, lukewarm. Cover and keep warm until it fizzes and smells sour, with no mould.
art: {vessel: cup, plating: pool, sauce: smooth brown}
ingredients:
  - 200 g sorghum_flour
  - 1.7 l water
  - 4 tbsp sugar
steps:
  - fr: Mettez le reste de l’eau à bouillir et remuez le sorgho fermenté pour décoller le dépôt.
    en: Put the rest of the water on to boil and stir the fermented sorghum to lift the sediment.
  - fr: Versez-le dans la casserole en fouettant jusqu’à la reprise de l’ébullition.
    en: Pour it into the pan, whisking until it boils again.
  - fr: Laissez frémir 20 min, ajoutez le sucre et servez dans des tasses.
    en: Simmer for 20 min, add the sugar and serve in mugs.
