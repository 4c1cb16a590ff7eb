title: {fr: Kunun tsamiya, en: Kunun tsamiya}
aliases: [tamarind millet gruel]
summary:
  fr: Bouillie de mil au tamarin, chaude de gingembre et de girofle, bue à la louche au réveil.
  en: Millet gruel with tamarind, warm with ginger and cloves, sipped from a ladle on waking.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 25
frequency: regional
occasions: [iftar, suhoor]
keeps: 1
goes_with: [ng-akara]
art: {vessel: calabash, plating: pool, base: porridge tan}
ingredients:
  - 200 g millet_flour
  - 50 g tamarind
  - 1 tsp ground_ginger
  - 4 cloves | pilés | pounded
  - 1 pinch chilli_powder optional
  - 5 tbsp sugar
  - 1.5 l water
steps:
  - fr: Couvrez le tamarin d’un peu de l’eau, bien chaude, attendez 10 min et pressez-le dans une passoire.
    en: Cover the tamarind with a little of the water, very hot, wait 10 min and press it through a sieve.
  - fr: Tamisez la farine de mil avec le gingembre, les clous de girofle et le piment, puis mouillez-la d’eau froide en pâte lisse.
    en: Sift the millet flour with the ginger, cloves and chilli powder, then wet it with cold water to a smooth paste.
  - fr: Portez le reste de l’eau à ébullition, fouettez-y la pâte et laissez épaissir 6 min.
    en: Bring the remaining water to the boil, whisk in the paste and let it thicken for 6 min.
  - fr: Ajoutez le jus de tamarin, qui éclaircit la bouillie, et le sucre.
    en: Add the tamarind juice, which lightens the gruel, and the sugar.
