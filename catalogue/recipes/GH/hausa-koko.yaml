title: {fr: Hausa koko, en: Hausa koko}
aliases: [spiced millet porridge]
summary:
  fr: Bouillie de mil fermenté, piquante de gingembre et de hwentia, bue en sachet sur le chemin du travail.
  en: Fermented millet porridge, hot with ginger and hwentia, sipped from a bag on the way to work.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: everyday
occasions: [iftar, suhoor]
keeps: 1
goes_with: [gh-koose, gh-bofrot, gh-pinkaso]
advance:
  hours: 24
  fr: Délayez la farine de mil dans un tiers de l’eau, couvrez et laissez surir à température ambiante. Jetez la pâte si elle moisit.
  en: Mix the millet flour with a third of the water, cover and leave to sour at room temperature. Discard it if it turns mouldy.
art: {vessel: calabash, plating: pool, base: porridge tan, toppings: [peanut]}
ingredients:
  - 200 g millet_flour
  - 1.4 l water
  - 30 g ginger
  - 5 cloves
  - 2 selim_pepper | hwentia | hwentia
  - 1 dried_chilli optional
  - 60 g sugar
  - 40 g roasted_peanuts optional
steps:
  - fr: Mixez le gingembre, les clous de girofle, le poivre de Selim et le piment avec le mil fermenté, puis passez au tamis le plus fin.
    en: Blend the ginger, cloves, Selim pepper and dried chilli with the soured millet, then pass through your finest sieve.
  - fr: Versez d’un trait dans le reste de l’eau bouillante et fouettez 7 min à feu moyen, jusqu’à obtenir une bouillie soyeuse qui se boit.
    en: Pour in one go into the remaining water, boiling, and whisk over medium heat for 7 min, to a silky, drinkable porridge.
  - fr: Ajoutez le sucre et jetez quelques arachides dans chaque bol.
    en: Add the sugar and drop a few peanuts into each bowl.
