title: {fr: Bouillie de mil épicée, en: Spiced millet porridge}
summary:
  fr: Une bouillie grise et lisse au gingembre et au girofle, bue le matin avec des beignets.
  en: A smooth grey porridge with ginger and cloves, drunk in the morning with fritters.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: everyday
occasions: [iftar, suhoor]
keeps: 1
goes_with: [tg-botokoin, tg-gaou]
art: {vessel: calabash, plating: pool, base: porridge khaki}
ingredients:
  - 180 g millet_flour
  - 1.3 l water
  - 20 g ginger
  - 3 cloves
  - 60 g sugar
  - 1 lime
steps:
  - fr: Écrasez le gingembre avec les clous de girofle, mêlez-les à la farine de mil et à un tiers de l’eau, puis passez au tamis fin.
    en: Crush the ginger with the cloves, mix them with the millet flour and a third of the water, then put through a fine sieve.
  - fr: Versez dans le reste de l’eau en pleine ébullition et tournez 10 min à feu doux, jusqu’à ce que la bouillie nappe la louche.
    en: Pour into the rest of the water at a full boil and stir for 10 min on low, until the porridge coats the ladle.
  - fr: Ajoutez le sucre et acidulez de jus de citron vert.
    en: Add the sugar and sharpen with lime juice.
